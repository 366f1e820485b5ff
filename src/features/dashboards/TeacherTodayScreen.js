import { LatestAnnouncements } from '../announcements/LatestAnnouncements.js';
import { useMyBatches } from '../courses/queries.js';
import { NextClassCard, TeacherAgenda } from '../liveClasses/dashboardParts.js';
import { GreetingScreen } from './GreetingScreen.js';

export function TeacherTodayScreen() {
  const batchesQuery = useMyBatches();
  return (
    <GreetingScreen query={batchesQuery} hero={<NextClassCard batchesQuery={batchesQuery} />}>
      {batchesQuery.data?.length === 0 ? null : <TeacherAgenda batches={batchesQuery.data} />}
      <LatestAnnouncements batchesQuery={batchesQuery} />
    </GreetingScreen>
  );
}
