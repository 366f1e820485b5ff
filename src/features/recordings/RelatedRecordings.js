import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../components/index.js';
import { usePlaybackPositions } from './playbackPositions.js';
import { getRecordingHref, useRelatedRecordings } from './queries.js';
import { RecordingRow } from './RecordingRow.js';

export function RelatedRecordings({ recording }) {
  const { t } = useTranslation();
  const relatedRecordings = useRelatedRecordings(recording).data ?? [];
  const { getPosition } = usePlaybackPositions(relatedRecordings.map(({ id }) => id));

  if (relatedRecordings.length === 0) {
    return null;
  }
  return (
    <Section title={t('recordings.moreInSubject', { subject: recording.subject })}>
      <RowGroup>
        {relatedRecordings.map((relatedRecording) => (
          <RecordingRow
            key={relatedRecording.id}
            recording={relatedRecording}
            position={getPosition(relatedRecording.id)}
            onPress={() => router.replace(getRecordingHref(relatedRecording.id))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
