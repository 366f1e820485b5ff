import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sumValues } from '../../../functions/domain/arrays.js';
import { formatAmount } from '../../../functions/domain/money.js';
import {
  Button,
  EmptyState,
  HeaderButton,
  ListRow,
  NetworkButton,
  QueryList,
  RowGroup,
  Screen,
  StatCard,
  StatRow,
  TextLink,
} from '../../components/index.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useInstitute } from '../../services/institute.js';
import { formatNumber } from '../../utils/formatNumber.js';
import { useBatch } from '../courses/queries.js';
import { ColumnMappingSheet } from './ColumnMappingSheet.js';
import { DecisionSheet } from './DecisionSheet.js';
import { ErrorRow, StudentRow } from './PreviewRows.js';
import { groupRows } from './rowGroups.js';

const GROUP_COLORS = { ready: 'success', undecided: 'warning', error: 'danger' };
const LIST_ORDER = ['undecided', 'error', 'ready'];

function PreviewSummary({ preview, groups, onOpenColumns }) {
  const { t } = useTranslation();
  const currency = useInstitute((institute) => institute.currency);
  const paidAmount = sumValues(
    groups.ready.filter(({ outcome }) => outcome !== 'enrolled').map((row) => row.paidAmount),
  );

  return (
    <>
      <RowGroup>
        <ListRow
          icon="file-table-outline"
          tone="success"
          title={preview.file.fileName}
          subtitle={t('roster.paidTotal', { amount: formatAmount(paidAmount, currency) })}
          action={<TextLink label={t('roster.columns')} onPress={onOpenColumns} />}
        />
      </RowGroup>
      <StatRow>
        {Object.entries(groups).map(([group, rows]) => (
          <StatCard
            key={group}
            value={formatNumber(rows.length)}
            label={t(`roster.groups.${group}`)}
            color={rows.length > 0 ? GROUP_COLORS[group] : 'textSecondary'}
          />
        ))}
      </StatRow>
    </>
  );
}

export function PreviewStep({ preview, onChangePreview, onImport }) {
  const { t } = useTranslation();
  const batchName = useBatch(preview.batchId).data?.name;
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  const [selectedRow, setSelectedRow] = useState(null);
  const groups = useMemo(() => groupRows(preview.rows), [preview.rows]);
  const items = LIST_ORDER.flatMap((group) => groups[group].map((row) => ({ id: String(row.rowNumber), group, row })));
  const openColumns = () => setIsMappingOpen(true);

  useLeaveGuard(
    preview.rows.some(({ decisions }) => decisions),
    {
      title: t('forms.discardTitle'),
      message: t('roster.leavePreview'),
      confirmLabel: t('forms.discard'),
      isDestructive: true,
    },
  );

  function saveDecisions(decisions) {
    onChangePreview({
      ...preview,
      rows: preview.rows.map((row) => (row === selectedRow ? { ...row, decisions } : row)),
    });
    setSelectedRow(null);
  }

  function renderFooter() {
    if (groups.undecided.length > 0) {
      const label = t('roster.reviewMatches', { count: groups.undecided.length });
      return <Button label={label} onPress={() => setSelectedRow(groups.undecided[0])} />;
    }
    if (groups.ready.length === 0) {
      return <Button label={t('roster.chooseAnotherFile')} variant="secondary" onPress={() => onChangePreview(null)} />;
    }
    return (
      <NetworkButton
        label={t('roster.import', { count: groups.ready.length })}
        onPress={() => onImport(groups.ready)}
      />
    );
  }

  return (
    <Screen
      title={t('roster.previewTitle')}
      subtitle={batchName}
      actions={
        <HeaderButton
          icon="file-replace-outline"
          label={t('roster.chooseAnotherFile')}
          onPress={() => onChangePreview(null)}
        />
      }
      hasOfflineBanner={false}
      footer={renderFooter()}
    >
      <QueryList
        query={{ data: items }}
        getSectionTitle={({ group }) => t(`roster.sections.${group}`)}
        renderItem={({ group, row }) =>
          group === 'error' ? <ErrorRow row={row} /> : <StudentRow row={row} onDecide={() => setSelectedRow(row)} />
        }
        header={
          items.length > 0 ? <PreviewSummary preview={preview} groups={groups} onOpenColumns={openColumns} /> : null
        }
        emptyState={
          <EmptyState
            icon="table-question"
            title={t('roster.unmappedTitle')}
            message={t('roster.unmappedMessage')}
            action={{ label: t('roster.matchColumns'), onPress: openColumns }}
          />
        }
      />
      {isMappingOpen ? (
        <ColumnMappingSheet
          preview={preview}
          onChangePreview={onChangePreview}
          onClose={() => setIsMappingOpen(false)}
        />
      ) : null}
      {selectedRow ? (
        <DecisionSheet row={selectedRow} onDecide={saveDecisions} onClose={() => setSelectedRow(null)} />
      ) : null}
    </Screen>
  );
}
