import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column, ErrorState, IconTile, ProgressBar, ScrollBody, Text } from '../../../components/index.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { getErrorReason } from '../../../services/errors.js';
import { formatPercent } from '../../../utils/formatNumber.js';
import { KIND_APPEARANCE } from '../fileKinds.js';

const PERMANENT_FAILURES = {
  'pdf-corrupt': { icon: 'file-alert-outline', titleKey: 'media.corruptTitle' },
  'pdf-protected': { icon: 'file-lock-outline', titleKey: 'media.protectedTitle' },
};

/** Covers its parent while a file downloads (`progress` is a ratio) or opens (`progress` is null). */
export function FileLoading({ kind, progress = null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = progress === null ? t('media.opening') : t('media.downloading', { percent: formatPercent(progress) });

  return (
    <Column gap="lg" align="center" aria-busy style={[StyleSheet.absoluteFill, styles.loading]}>
      <IconTile {...KIND_APPEARANCE[kind]} size={64} />
      {progress === null ? (
        <ActivityIndicator color={colors.text} aria-hidden />
      ) : (
        <ProgressBar progress={progress} label={label} style={styles.progressBar} />
      )}
      <Text color="textSecondary">{label}</Text>
    </Column>
  );
}

export function FileError({ error, onRetry }) {
  const { t } = useTranslation();
  const failure = PERMANENT_FAILURES[getErrorReason(error)];

  return (
    <ScrollBody>
      {failure ? (
        <ErrorState error={error} icon={failure.icon} title={t(failure.titleKey)} />
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  loading: { justifyContent: 'center' },
  progressBar: { width: 200, marginVertical: 6 },
});
