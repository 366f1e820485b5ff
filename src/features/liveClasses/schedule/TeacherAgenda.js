import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addLocalDays } from '../../../../functions/domain/calendar.js';
import { CardsSkeleton, ListRow, QueryView, RowGroup, Section } from '../../../components/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { getInstituteDate } from '../../../utils/formatDate.js';
import { useTeacherSessions } from '../queries.js';
import { ClassCard } from './ClassCard.js';
import { ClassMenu } from './ClassMenu.js';

/** The teacher's classes of today and tomorrow in all of `batches`, which is undefined while it loads. */
export function TeacherAgenda({ batches }) {
  const { t } = useTranslation();
  const now = useNow();
  const today = getInstituteDate(now);
  const tomorrow = addLocalDays(today, 1);
  const sessionsQuery = useTeacherSessions(batches, today, tomorrow);
  const [managedSession, setManagedSession] = useState(null);

  function renderSession(session) {
    const batch = batches.find(({ id }) => id === session.batchId);
    return (
      <ClassCard
        key={session.id}
        session={session}
        batch={batch}
        byline={batch.name}
        now={now}
        entryVariant="secondary"
        onManage={setManagedSession}
      />
    );
  }

  function renderDay(date) {
    const daySessions = sessionsQuery.data.filter(({ startAt }) => getInstituteDate(startAt) === date);
    return (
      <Section key={date} title={t(date === today ? 'liveClasses.agenda.today' : 'liveClasses.agenda.tomorrow')}>
        {daySessions.length > 0 ? (
          daySessions.map(renderSession)
        ) : (
          <RowGroup>
            <ListRow icon="calendar-blank-outline" tone="neutral" title={t('liveClasses.agenda.empty')} />
          </RowGroup>
        )}
      </Section>
    );
  }

  return (
    <>
      <QueryView query={sessionsQuery} skeleton={<CardsSkeleton count={2} />} isInline>
        {() => [today, tomorrow].map(renderDay)}
      </QueryView>
      <ClassMenu session={managedSession} onClose={() => setManagedSession(null)} />
    </>
  );
}
