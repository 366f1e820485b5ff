import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  NetworkButton,
  Notice,
  ProgressBar,
  QueryList,
  Row,
  Screen,
  ScrollBody,
  Text,
} from '../../components/index.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { formatNumber, formatPercent } from '../../utils/formatNumber.js';
import { navigateBack } from '../../utils/navigation.js';
import { useBatch } from '../courses/queries.js';
import { ErrorRow } from './PreviewRows.js';

function RunningImport({ rosterImport: { progress, errorMessage } }) {
  const { t } = useTranslation();
  const ratio = progress.sentRowCount / progress.rows.length;
  const label = t('roster.progress', {
    sent: formatNumber(progress.sentRowCount),
    total: formatNumber(progress.rows.length),
  });

  useLeaveGuard(true, {
    title: t('roster.stopTitle'),
    message: t('roster.stopMessage'),
    confirmLabel: t('roster.stop'),
    isDestructive: true,
  });

  return (
    <ScrollBody>
      <EmptyState
        icon={errorMessage ? 'pause' : 'account-multiple-plus-outline'}
        title={t(errorMessage ? 'roster.pausedTitle' : 'roster.runningTitle')}
        message={t(errorMessage ? 'roster.pausedMessage' : 'roster.runningMessage')}
      />
      <Card>
        <Row justify="space-between">
          <Text variant="bodyStrong">{label}</Text>
          <Text color="textSecondary">{formatPercent(ratio)}</Text>
        </Row>
        <ProgressBar progress={ratio} label={label} />
      </Card>
    </ScrollBody>
  );
}

function ImportResult({ preview, progress: { rows, skippedRows } }) {
  const { t } = useTranslation();
  const omittedRows = [...preview.rows.filter(({ outcome }) => outcome === 'error'), ...skippedRows];
  const enrolledCount = rows.filter(({ outcome }) => outcome === 'enrolled').length;

  return (
    <QueryList
      query={{ data: omittedRows.map((row) => ({ ...row, id: String(row.rowNumber) })) }}
      getSectionTitle={() => t('roster.omitted', { count: omittedRows.length })}
      renderItem={(row) => <ErrorRow row={row} />}
      header={
        <>
          <EmptyState
            icon="check-bold"
            petalColor="successPetal"
            title={t('roster.doneTitle', { count: rows.length - skippedRows.length })}
            message={t('roster.doneMessage')}
          />
          {enrolledCount > 0 ? <Notice message={t('roster.alreadyEnrolled', { count: enrolledCount })} /> : null}
        </>
      }
    />
  );
}

export function ProgressStep({ preview, rosterImport, onRestart }) {
  const { t } = useTranslation();
  const { progress, errorMessage, resumeImport } = rosterImport;
  const screenProps = {
    title: t('roster.title'),
    subtitle: useBatch(preview.batchId).data?.name,
    hasOfflineBanner: false,
  };

  if (progress.sentRowCount < progress.rows.length) {
    const resumeFooter = errorMessage && (
      <>
        <Notice tone="danger" message={errorMessage} />
        <NetworkButton label={t('roster.resume')} icon="play" onPress={resumeImport} />
      </>
    );
    return (
      <Screen {...screenProps} footer={resumeFooter}>
        <RunningImport rosterImport={rosterImport} />
      </Screen>
    );
  }

  const doneFooter = (
    <>
      <Button label={t('common.done')} onPress={navigateBack} />
      <Button label={t('roster.importAnother')} variant="secondary" onPress={onRestart} />
    </>
  );
  return (
    <Screen {...screenProps} footer={doneFooter}>
      <ImportResult preview={preview} progress={progress} />
    </Screen>
  );
}
