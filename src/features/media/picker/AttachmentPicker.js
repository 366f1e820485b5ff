import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMaxFileBytes } from '../../../../functions/domain/mediaPaths.js';
import { Field } from '../../../components/form/index.js';
import { Icon, Row, Text, Touchable } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { formatFileSize } from '../../../utils/fileSize.js';
import { AttachmentNotices } from './AttachmentNotices.js';
import { AttachmentThumbnails } from './AttachmentThumbnail.js';
import { hasReachedMaxCount, listPickerSources } from './pickerSources.js';

function SourceButton({ icon, label, isDisabled, onPress }) {
  const { colors } = useTheme();
  const surfaceStyle = {
    backgroundColor: isDisabled ? colors.surfaceMuted : colors.surface,
    borderColor: colors.border,
  };

  return (
    <Touchable label={label} isDisabled={isDisabled} onPress={onPress} style={[styles.sourceButton, surfaceStyle]}>
      <Icon name={icon} size={24} color={isDisabled ? 'textSecondary' : 'accent'} />
      <Text variant="bodyStrong" color={isDisabled ? 'textSecondary' : 'text'} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

function usePickerHint(attachments) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { items, kinds, maxCount } = attachments;

  if (isOffline) {
    return t('media.offlineHint');
  }
  if (hasReachedMaxCount(attachments)) {
    return t('media.fullHint', { maxCount });
  }
  if (items.length > 0) {
    return maxCount === 1 ? t('media.replaceHint') : t('media.countHint', { itemCount: items.length, maxCount });
  }
  if (maxCount > 1 && kinds.every((kind) => kind === 'image')) {
    return t('media.limits.photoCount', { maxCount });
  }
  const kindLimits = kinds.map((kind) => t(`media.limits.${kind}`, { size: formatFileSize(getMaxFileBytes(kind)) }));
  return [...kindLimits, ...(maxCount > 1 ? [t('media.limits.count', { maxCount })] : [])].join(' · ');
}

/** The form field for `attachments`, the result of `useAttachments`. */
export function AttachmentPicker({ attachments, label, errorMessage }) {
  const { t } = useTranslation();
  const hint = usePickerHint(attachments);
  const { items, kinds, maxCount, isPreparing, isUploading, pickFiles } = attachments;
  const sources = listPickerSources(kinds);
  const thumbnails = items.length > 0 || isPreparing ? <AttachmentThumbnails attachments={attachments} /> : null;
  const isSingleRow = maxCount === 1 && sources.length === 1;

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      {thumbnails && !isSingleRow ? (
        <Row canWrap align="flex-start">
          {thumbnails}
        </Row>
      ) : null}
      <Row align="stretch">
        {isSingleRow ? thumbnails : null}
        {sources.map(({ source, icon }) => (
          <SourceButton
            key={source}
            icon={icon}
            label={t(`media.sources.${source}`)}
            isDisabled={isPreparing || isUploading || hasReachedMaxCount(attachments)}
            onPress={() => pickFiles(source)}
          />
        ))}
      </Row>
      <AttachmentNotices attachments={attachments} />
    </Field>
  );
}

const styles = StyleSheet.create({
  sourceButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
  },
});
