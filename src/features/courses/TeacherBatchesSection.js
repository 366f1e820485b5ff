import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet, QueryView, RowGroup, RowsSkeleton, Section } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useIsOffline } from '../../services/connectivity.js';
import { BatchRow } from './BatchRow.js';
import { useCatalogActions, useMyBatches, useTeacherBatches } from './queries.js';

function BatchPickerSheet({ teacherId, onPick, onClose }) {
  const { t } = useTranslation();
  const batchesQuery = useMyBatches();
  // The whole batch is saved, so a cached copy could overwrite a newer edit.
  const isLoading = batchesQuery.isLoading || batchesQuery.isStale;
  const batches = (isLoading ? [] : (batchesQuery.data ?? [])).filter(
    ({ teacherIds }) => !teacherIds.includes(teacherId),
  );

  return (
    <OptionSheet
      title={t('courses.addToBatch')}
      options={batches.map((batch) => ({ value: batch.id, label: batch.name, subtitle: batch.courseTitle }))}
      pagedQuery={{ ...batchesQuery, isLoading }}
      emptyMessage={t('courses.noOtherBatches')}
      onChange={(batchId) => onPick(batches.find(({ id }) => id === batchId))}
      onClose={onClose}
    />
  );
}

/** The batches on the admin's page of `teacher`. */
export function TeacherBatchesSection({ teacher }) {
  const { t } = useTranslation();
  const { saveBatch } = useCatalogActions();
  const batchesQuery = useTeacherBatches(teacher.id);
  const isOffline = useIsOffline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addAction = useAction(
    (batch) => saveBatch({ ...batch, batchId: batch.id, teacherIds: [...batch.teacherIds, teacher.id] }),
    { successMessage: t('courses.teacherAdded') },
  );
  const sectionAction = {
    label: t('courses.addToBatch'),
    isDisabled: isOffline || addAction.isPending,
    onPress: () => setIsPickerOpen(true),
  };

  return (
    <Section title={t('navigation.batches')} action={teacher.deletionRequestedAt ? null : sectionAction}>
      <QueryView query={batchesQuery} skeleton={<RowsSkeleton count={1} />} isInline>
        {(batches) => (
          <RowGroup>
            {batches.map((batch) => (
              <BatchRow key={batch.id} batch={batch} />
            ))}
            {batches.length === 0 ? (
              <ListRow
                icon="school-outline"
                title={t('courses.noBatchesTitle')}
                subtitle={t('courses.teacherNeedsBatch')}
              />
            ) : null}
          </RowGroup>
        )}
      </QueryView>
      {isPickerOpen ? (
        <BatchPickerSheet teacherId={teacher.id} onPick={addAction.run} onClose={() => setIsPickerOpen(false)} />
      ) : null}
    </Section>
  );
}
