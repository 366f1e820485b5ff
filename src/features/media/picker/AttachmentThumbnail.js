import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, ProgressBar, Row, Text, Touchable } from '../../../components/index.js';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { formatFileSize } from '../../../utils/fileSize.js';
import { formatPercent } from '../../../utils/formatNumber.js';
import { FileTile, TILE_SIZE } from '../FileTile.js';
import { FileViewer, LocalFileViewer } from '../viewer/FileViewer.js';
import { FullScreenModal } from '../viewer/FullScreenModal.js';
import { CropModal } from './CropModal.js';

function CornerBadge({ icon, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.onPrimary }, style]}>
      <Icon name={icon} size={15} color="onHero" />
    </View>
  );
}

function UploadOverlay({ progress, label }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.backdrop }]}>
      <Text variant="heading" color="onHero" align="center" maxFontSizeMultiplier={1.2}>
        {formatPercent(progress)}
      </Text>
      <ProgressBar progress={progress} label={t('media.uploading', { label })} height={4} />
    </View>
  );
}

function UploadStatus({ item: { hasFailed, path, uri, size } }) {
  const { t } = useTranslation();
  if (!uri) {
    return null;
  }
  const color = hasFailed ? 'danger' : 'textSecondary';
  return (
    <Row gap="xs" justify="center">
      {hasFailed ? <Icon name="alert-circle" size={14} color="danger" /> : null}
      {path && !hasFailed ? <Icon name="check-circle" size={14} color="success" /> : null}
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.4}>
        {hasFailed ? t('media.notSent') : formatFileSize(size)}
      </Text>
    </Row>
  );
}

function ItemModal({ item, label, onEdit, onClose }) {
  if (item.kind === 'image' && item.uri) {
    return <CropModal image={item} onConfirm={onEdit} onClose={onClose} />;
  }
  return (
    <FullScreenModal title={item.name ?? label} onClose={onClose}>
      {item.uri ? (
        <LocalFileViewer kind={item.kind} uri={item.uri} path={item.fileName} label={label} />
      ) : (
        <FileViewer path={item.path} title={label} />
      )}
    </FullScreenModal>
  );
}

function AttachmentThumbnail({ item, number, size, attachments }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`media.numbered.${item.kind}`, { number });
  const isLocked = attachments.isUploading || attachments.isPreparing;
  const canCrop = item.kind === 'image' && Boolean(item.uri) && !isLocked;

  return (
    <View style={[styles.thumbnail, { width: size }]}>
      <View>
        <FileTile
          file={item}
          size={size}
          label={canCrop ? t('media.cropItem', { label }) : label}
          onPress={isLocked || item.kind === 'video' ? undefined : () => setIsOpen(true)}
        />
        {canCrop ? <CornerBadge icon="crop" style={styles.cropBadge} /> : null}
        {item.progress === undefined ? null : <UploadOverlay progress={item.progress} label={label} />}
        {isLocked ? null : (
          <Touchable
            label={t('media.removeItem', { label })}
            onPress={() => attachments.removeItem(item.id)}
            style={styles.removeButton}
          >
            <CornerBadge icon="close" />
          </Touchable>
        )}
      </View>
      <UploadStatus item={item} />
      {isOpen ? (
        <ItemModal
          item={item}
          label={label}
          onEdit={(edits) => attachments.editImage(item, edits)}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </View>
  );
}

/** One thumbnail per item of `attachments`, and a placeholder while a file is being prepared. */
export function AttachmentThumbnails({ attachments, size = TILE_SIZE }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <>
      {attachments.items.map((item, itemIndex) => (
        <AttachmentThumbnail key={item.id} item={item} number={itemIndex + 1} size={size} attachments={attachments} />
      ))}
      {attachments.isPreparing ? (
        <View
          accessible
          role="progressbar"
          aria-busy
          aria-label={t('media.preparing')}
          style={[styles.overlay, { width: size, height: size, backgroundColor: colors.surfaceMuted }]}
        >
          <ActivityIndicator color={colors.text} aria-hidden />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { gap: spacing.xs },
  overlay: { justifyContent: 'center', gap: spacing.xs, padding: spacing.md, borderRadius: radii.input },
  badge: { width: 24, height: 24, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  cropBadge: { position: 'absolute', left: 6, bottom: 6, pointerEvents: 'none' },
  removeButton: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
