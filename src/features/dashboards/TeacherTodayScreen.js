import { LatestAnnouncements } from '../announcements/LatestAnnouncements.js';
import { useMyBatches } from '../courses/queries.js';
import { NextClassCard, TeacherAgenda } from '../liveClasses/dashboardParts.js';
import { GreetingScreen } from './GreetingScreen.js';

export function TeacherTodayScreen() {
  const batchesQuery = useMyBatches();
  return (
    <GreetingScreen hero={<NextClassCard batchesQuery={batchesQuery} />} onRefresh={batchesQuery.retry}>
      {batchesQuery.data ? <TeacherAgenda batches={batchesQuery.data} /> : null}
      <LatestAnnouncements batchesQuery={batchesQuery} />
    </GreetingScreen>
  );
}
