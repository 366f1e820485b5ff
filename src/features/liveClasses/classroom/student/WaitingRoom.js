import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../../../functions/domain/durations.js';
import { EmptyState, Pill, RowGroup, Screen, ScrollBody, SwitchRow } from '../../../../components/index.js';
import { useNow } from '../../../../hooks/useNow.js';
import { formatTimer, formatTimeRange } from '../../../../utils/formatDate.js';
import { formatAuthorName } from '../../../../utils/names.js';
import { useAudioOnly } from './useAudioOnly.js';

function CountdownPill({ startAt }) {
  const { t } = useTranslation();
  const remainingMs = startAt - useNow(SECOND_MS);
  const label =
    remainingMs > 0
      ? t('liveClasses.waiting.countdown', { time: formatTimer(remainingMs) })
      : t('liveClasses.status.startingSoon');

  return <Pill tone="primary" icon="clock-outline" label={label} />;
}

export function WaitingRoom({ session: { title, subject, teacherName, startAt, endAt } }) {
  const { t } = useTranslation();
  const [isAudioOnly, toggleAudioOnly] = useAudioOnly();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen isPlain title={title} subtitle={`${subject} · ${formatTimeRange(startAt, endAt)}`}>
      <ScrollBody>
        <EmptyState
          icon="human-male-board"
          title={t('liveClasses.waiting.title')}
          message={t('liveClasses.waiting.message', { teacherName: formatAuthorName(teacherName) })}
        >
          <CountdownPill startAt={startAt} />
        </EmptyState>
        <RowGroup>
          <SwitchRow
            icon="headphones"
            title={t('liveClasses.controls.audioOnly')}
            subtitle={t('liveClasses.waiting.audioOnlyHint')}
            value={Boolean(isAudioOnly)}
            onChange={toggleAudioOnly}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
