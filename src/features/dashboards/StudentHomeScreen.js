import { useUser } from '../../contexts/UserContext.js';
import { LatestAnnouncements } from '../announcements/LatestAnnouncements.js';
import { useMyBatches } from '../courses/queries.js';
import { QueuedAttemptNotices } from '../exams/dashboardParts.js';
import { FeeDueBanner } from '../fees/dashboardParts.js';
import { OfficeContact } from '../institute/OfficeContact.js';
import { NextClassCard } from '../liveClasses/dashboardParts.js';
import { BatchBenefits } from './BatchBenefits.js';
import { FirstBatchCard } from './FirstBatchCard.js';
import { GreetingScreen } from './GreetingScreen.js';
import { ToDoSection } from './ToDoSection.js';

export function StudentHomeScreen() {
  const studentId = useUser().id;
  const batchesQuery = useMyBatches();
  const hasNoBatch = batchesQuery.data?.length === 0;

  return (
    <GreetingScreen
      query={batchesQuery}
      hero={hasNoBatch ? <FirstBatchCard studentId={studentId} /> : <NextClassCard batchesQuery={batchesQuery} />}
    >
      <QueuedAttemptNotices />
      <FeeDueBanner studentId={studentId} />
      {hasNoBatch ? null : <ToDoSection batchesQuery={batchesQuery} />}
      <LatestAnnouncements batchesQuery={batchesQuery} />
      {hasNoBatch ? <BatchBenefits /> : null}
      {hasNoBatch ? <OfficeContact /> : null}
    </GreetingScreen>
  );
}
