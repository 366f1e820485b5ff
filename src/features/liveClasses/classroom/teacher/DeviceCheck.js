import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ListRow, Pill, Row, RowGroup, Screen, ScrollBody } from '../../../../components/index.js';
import { useUser } from '../../../../contexts/UserContext.js';
import { useAction } from '../../../../hooks/useAction.js';
import { useNow } from '../../../../hooks/useNow.js';
import { formatTimeRange } from '../../../../utils/formatDate.js';
import { useEntryDisabledReason } from '../../schedule/EnterClassButton.js';
import { MediaErrorNotice } from '../../streams/MediaErrorNotice.js';
import { useTeacherActions } from '../queries.js';
import { Stage } from '../Stage.js';
import { MediaControls } from './MediaControls.js';
import { buildSelfPreview } from './selfPreview.js';

function DeviceRow({ device, isOn }) {
  const { t } = useTranslation();
  const pill = isOn ? (
    <Pill tone="success" icon="check" label={t('liveClasses.check.on')} />
  ) : (
    <Pill tone="danger" label={t('liveClasses.check.off')} />
  );

  return (
    <ListRow
      icon={`${device}-outline`}
      tone="neutral"
      title={t(`liveClasses.check.${device}.title`)}
      subtitle={t(`liveClasses.check.${device}.hint`)}
      trailing={pill}
    />
  );
}

/** Shows the teacher their camera and microphone before the class starts. Nothing is published yet. */
export function DeviceCheck({ session, localMedia }) {
  const { t } = useTranslation();
  const startAction = useAction(useTeacherActions(session.id).startClass);
  const entryDisabledReason = useEntryDisabledReason(session, useNow());
  const { media, error, retry, isCameraOn, isMicrophoneOn } = localMedia;

  const startButton = (
    <Button
      icon="video"
      label={t('liveClasses.check.start')}
      disabledReason={entryDisabledReason ?? (media ? null : t('liveClasses.check.microphoneRequired'))}
      isLoading={startAction.isPending}
      onPress={startAction.run}
    />
  );

  return (
    <Screen
      isPlain
      title={session.title}
      subtitle={`${session.batchName} · ${formatTimeRange(session.startAt, session.endAt)}`}
      hasOfflineBanner={false}
      footer={startButton}
    >
      <ScrollBody>
        {error ? <MediaErrorNotice error={error} onRetry={retry} /> : null}
        <Stage {...buildSelfPreview(localMedia)} teacherName={useUser().name} style={styles.stage} />
        <Row gap="md" justify="center">
          <MediaControls localMedia={localMedia} />
        </Row>
        <RowGroup>
          <DeviceRow device="microphone" isOn={isMicrophoneOn} />
          <DeviceRow device="camera" isOn={isCameraOn} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { aspectRatio: 4 / 3 },
});
