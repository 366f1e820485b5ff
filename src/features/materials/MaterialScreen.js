import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseMediaPath } from '../../../functions/domain/mediaPaths.js';
import { Card, DetailSkeleton, Notice, QueryView, RowGroup, Screen, ScrollBody, Text } from '../../components/index.js';
import { spacing } from '../../constants/theme.js';
import { useIsOffline } from '../../services/connectivity.js';
import { getErrorMessage, isNetworkError } from '../../services/errors.js';
import { showToast } from '../../services/toast.js';
import { FileViewer, useSavedFiles } from '../media/index.js';
import { MaterialDetails } from './MaterialDetails.js';
import { useMaterial } from './queries.js';
import { useSeenMarker } from './seenVersions.js';
import { getSaveOptions, useSavedCopy } from './useSavedCopy.js';
import { VideoMaterial } from './VideoMaterial.js';

function SavedCopy({ savedCopy: { path, title, size } }) {
  return parseMediaPath(path).kind === 'video' ? (
    <VideoMaterial saveOptions={{ path }} size={size} />
  ) : (
    <FileViewer path={path} title={title} />
  );
}

/** Keeps the earlier version readable until its replacement has downloaded, which can fail on a weak connection. */
function OutdatedCopy({ material, savedCopy }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { saveFile } = useSavedFiles();

  useEffect(() => {
    if (!isOffline) {
      saveFile(getSaveOptions(material)).catch((error) => showToast(getErrorMessage(error), 'danger'));
    }
  }, [saveFile, material, isOffline]);

  return (
    <>
      <View style={styles.notice}>
        <Notice icon="history" message={t('materials.olderCopyNotice')} />
      </View>
      <SavedCopy savedCopy={savedCopy} />
    </>
  );
}

function MaterialContent({ material, savedCopy }) {
  const isOffline = useIsOffline();
  const canStream = material.kind === 'video' && !isOffline;
  const isAvailable = material.kind === 'note' || savedCopy?.path === material.mediaUrl || canStream;
  useSeenMarker(material, isAvailable);

  if (!isAvailable && savedCopy) {
    return <OutdatedCopy material={material} savedCopy={savedCopy} />;
  }
  if (material.kind === 'note') {
    return (
      <ScrollBody>
        <Card>
          <Text variant="question" selectable>
            {material.text}
          </Text>
        </Card>
        <RowGroup>
          <MaterialDetails material={material} />
        </RowGroup>
      </ScrollBody>
    );
  }
  if (material.kind === 'video') {
    return (
      <VideoMaterial saveOptions={getSaveOptions(material)} size={material.size}>
        <MaterialDetails material={material} />
      </VideoMaterial>
    );
  }
  return <FileViewer {...getSaveOptions(material)} />;
}

export function MaterialScreen() {
  const { t } = useTranslation();
  const { materialId } = useLocalSearchParams();
  const materialQuery = useMaterial(materialId);
  const savedCopy = useSavedCopy(materialId);
  const { removeFile } = useSavedFiles();
  const material = materialQuery.data;

  // The file of a deleted material, or of one that has become a note, can no longer be opened.
  const obsoletePath = material === null || material?.kind === 'note' ? savedCopy?.path : undefined;
  useEffect(() => {
    if (obsoletePath) {
      removeFile(obsoletePath);
    }
  }, [obsoletePath, removeFile]);

  return (
    <Screen
      isPlain
      hasOfflineBanner={false}
      title={material?.title ?? savedCopy?.title ?? t('materials.title')}
      subtitle={material && `${material.subject} · ${material.chapter}`}
    >
      {savedCopy && isNetworkError(materialQuery.error) ? (
        <SavedCopy savedCopy={savedCopy} />
      ) : (
        <QueryView query={materialQuery} skeleton={<DetailSkeleton />}>
          {() => <MaterialContent material={material} savedCopy={savedCopy} />}
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
