import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  FilterPill,
  FilterPills,
  OptionSheet,
  QueryList,
  Row,
  Screen,
} from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useNow } from '../../hooks/useNow.js';
import { useInstitute } from '../../services/institute.js';
import { useMyBatches } from '../courses/queries.js';
import { StaffDoubtCard } from './DoubtCard.js';
import { useInboxDoubts } from './queries.js';

/** A pill that picks one of `options` in a sheet. The value null means all of them. */
function SheetFilter({ title, allLabel, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterPill
        role="button"
        label={options.find((option) => option.value === value)?.label ?? allLabel}
        isSelected={value !== null}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={[{ value: null, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function DoubtInboxScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const teacherId = useUser().id;
  const subjects = useInstitute((institute) => institute.subjects);
  const [view, setView] = useState('open');
  const [batchId, setBatchId] = useState(null);
  const [subject, setSubject] = useState(null);

  const batchesQuery = useMyBatches();
  const batches = batchesQuery.data ?? [];
  const viewFilters = view === 'mine' ? { status: 'open', assignedTeacherId: teacherId } : { status: view };
  const batchIds = batchId ? [batchId] : batchesQuery.data?.map(({ id }) => id);
  const doubtsQuery = useInboxDoubts(batchIds, { ...viewFilters, subject });

  function clearFilters() {
    setBatchId(null);
    setSubject(null);
  }

  function renderDoubt(doubt) {
    return <StaffDoubtCard doubt={doubt} batchName={batches.find(({ id }) => id === doubt.batchId)?.name} now={now} />;
  }

  const viewOptions = [
    { value: 'open', label: t('doubts.status.open') },
    { value: 'mine', label: t('doubts.mine') },
    { value: 'answered', label: t('doubts.status.answered') },
    { value: 'closed', label: t('doubts.status.closed') },
  ];
  const filters = (
    <Column>
      <FilterPills options={viewOptions} value={view} onChange={setView} />
      <Row canWrap style={{ rowGap: 0 }}>
        {batches.length > 1 ? (
          <SheetFilter
            title={t('common.batch')}
            allLabel={t('doubts.allBatches')}
            options={batches.map(({ id, name }) => ({ value: id, label: name }))}
            value={batchId}
            onChange={setBatchId}
          />
        ) : null}
        <SheetFilter
          title={t('common.subject')}
          allLabel={t('doubts.allSubjects')}
          options={subjects.map((value) => ({ value, label: value }))}
          value={subject}
          onChange={setSubject}
        />
      </Row>
    </Column>
  );
  const isFiltered = batchId !== null || subject !== null;
  const emptyState = (
    <EmptyState
      icon={isFiltered ? 'filter-variant' : 'check-all'}
      title={t(`doubts.none.${view}`)}
      message={t(isFiltered ? 'doubts.noMatchMessage' : 'doubts.inboxEmptyMessage')}
      action={isFiltered ? { label: t('doubts.clearFilters'), variant: 'secondary', onPress: clearFilters } : null}
    />
  );

  return (
    <Screen
      title={t('doubts.inbox')}
      subtitle={t(viewFilters.status === 'open' ? 'doubts.oldestFirst' : 'doubts.latestFirst')}
    >
      <QueryList
        query={batchesQuery.error ? batchesQuery : doubtsQuery}
        variant="cards"
        header={filters}
        renderItem={renderDoubt}
        emptyState={emptyState}
      />
    </Screen>
  );
}
