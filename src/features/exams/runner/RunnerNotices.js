import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listTestFilePaths } from '../../../../functions/domain/testAuthoring.js';
import { Notice } from '../../../components/index.js';
import { subscribeToReconnect, useIsOffline } from '../../../services/connectivity.js';
import { useSavedFiles } from '../../media/index.js';
import { useAnswerStore } from './responses.js';

/** Downloads the images and the PDF of the paper while the student starts, and says so until all are on the phone. */
export function PaperFilesNotice({ paper }) {
  const { t } = useTranslation();
  const { saveFile, getSavedFile, isLoaded } = useSavedFiles();
  const [isDownloading, setIsDownloading] = useState(true);
  const missingCount = listTestFilePaths(paper).filter((path) => !getSavedFile(path)).length;

  useEffect(() => {
    if (!isDownloading) {
      return subscribeToReconnect(() => setIsDownloading(true));
    }
    Promise.allSettled(listTestFilePaths(paper).map((path) => saveFile({ path }))).then(() => setIsDownloading(false));
    return undefined;
  }, [paper, saveFile, isDownloading]);

  if (!isLoaded || missingCount === 0) {
    return null;
  }
  if (isDownloading) {
    return <Notice icon="download-outline" message={t('exams.runner.downloadingFiles', { count: missingCount })} />;
  }
  return (
    <Notice
      tone="warning"
      message={t('exams.runner.missingFiles', { count: missingCount })}
      action={{ label: t('common.retry'), onPress: () => setIsDownloading(true) }}
    />
  );
}

/** While online, an answer is unsaved only during its upload, which the header shows without moving the options. */
export function StorageNotice({ session }) {
  const { t } = useTranslation();
  const hasFailedWrites = useAnswerStore(session, (store) => store.hasFailedWrites());
  const unsavedCount = useAnswerStore(session, (store) => store.getUnsavedCount());
  const isOffline = useIsOffline();

  if (isOffline && unsavedCount > 0) {
    return (
      <Notice
        tone="danger"
        title={t('exams.runner.unsavedCount', { count: unsavedCount })}
        message={t('exams.runner.unsavedMessage')}
      />
    );
  }
  return hasFailedWrites ? <Notice tone="warning" message={t('exams.runner.storageFull')} /> : null;
}
