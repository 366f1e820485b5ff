import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../components/index.js';
import { spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { isNetworkError } from '../../services/errors.js';
import { useLocalUri } from './savedFiles.js';
import { FileViewerModal } from './viewer/FileViewerModal.js';

/** Shows the stored image at `path` from the phone's copy. `style` sets its size. `canZoom` opens it on a tap. */
export function MediaImage({ path, label, style, contentFit = 'cover', canZoom = false, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: uri, error, retry } = useLocalUri({ path });
  const [isZoomed, setIsZoomed] = useState(false);
  const frameStyle = [styles.frame, { backgroundColor: colors.surfaceMuted }, style];
  const placeholderStyle = [frameStyle, { backgroundColor: colors.surfaceMuted }];

  if (error) {
    return (
      <Touchable label={t('media.reloadImage', { label })} onPress={retry} style={placeholderStyle}>
        <Icon name={isNetworkError(error) ? 'cloud-off-outline' : 'image-broken-variant'} color="textSecondary" />
        <Text variant="captionStrong" color="textSecondary" numberOfLines={1}>
          {t('common.retry')}
        </Text>
      </Touchable>
    );
  }
  if (!uri) {
    return (
      <View
        key="loading"
        accessible
        role="progressbar"
        aria-busy
        aria-label={t('common.loading')}
        style={placeholderStyle}
      >
        <ActivityIndicator color={colors.textSecondary} aria-hidden />
      </View>
    );
  }

  const isTappable = canZoom || Boolean(onPress);
  // expo-image's disk cache would keep a copy after sign-out.
  const image = (
    <Image
      source={{ uri }}
      recyclingKey={path}
      cachePolicy="memory"
      contentFit={contentFit}
      accessible={!isTappable}
      accessibilityLabel={isTappable ? '' : label}
      style={StyleSheet.absoluteFill}
    />
  );
  if (!isTappable) {
    return <View style={frameStyle}>{image}</View>;
  }
  return (
    <>
      <Touchable label={label} onPress={onPress ?? (() => setIsZoomed(true))} style={frameStyle}>
        {image}
      </Touchable>
      {isZoomed ? <FileViewerModal files={[{ path, title: label }]} onClose={() => setIsZoomed(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, overflow: 'hidden' },
});
