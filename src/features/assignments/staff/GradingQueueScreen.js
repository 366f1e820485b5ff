import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, FilterPills, QueryList, Screen } from '../../../components/index.js';
import { useMyBatches } from '../../courses/queries.js';
import { useGradingQueue } from './queries.js';
import { SubmissionRow } from './SubmissionRow.js';

export function GradingQueueScreen() {
  const { t } = useTranslation();
  const [batchId, setBatchId] = useState(null);
  const batchesQuery = useMyBatches();
  const batches = batchesQuery.data;
  const queueQuery = useGradingQueue(batchId ? [{ id: batchId }] : batches);
  const oldestSubmission = queueQuery.data?.[0];

  function openSubmission({ id }) {
    router.push(`/grading/${id}?scope=${batchId ? 'batch' : 'all'}`);
  }

  const batchOptions = [
    { value: null, label: t('common.all') },
    ...(batches ?? []).map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Screen
      title={t('assignments.gradingQueue')}
      subtitle={t('assignments.oldestFirst')}
      footer={
        oldestSubmission && (
          <Button label={t('assignments.startGrading')} onPress={() => openSubmission(oldestSubmission)} />
        )
      }
    >
      <QueryList
        query={batchesQuery.error ? batchesQuery : queueQuery}
        header={
          batches?.length > 1 ? <FilterPills options={batchOptions} value={batchId} onChange={setBatchId} /> : null
        }
        renderItem={(submission) => (
          <SubmissionRow submission={submission} hasAssignmentTitle onPress={() => openSubmission(submission)} />
        )}
        emptyState={
          <EmptyState
            icon="clipboard-check-outline"
            title={t('assignments.allGraded')}
            message={t('assignments.allGradedMessage')}
            action={{
              icon: 'plus',
              label: t('assignments.newAssignment'),
              variant: 'secondary',
              onPress: () => router.push('/assignment-form'),
            }}
          />
        }
      />
    </Screen>
  );
}
