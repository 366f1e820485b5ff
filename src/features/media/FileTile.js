import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { IconTile, Text, Touchable } from '../../components/index.js';
import { radii, spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { KIND_APPEARANCE } from './fileKinds.js';
import { MediaImage } from './MediaImage.js';

export const TILE_SIZE = 92;

const ICON_SIZE_RATIO = 0.4;

/** The square thumbnail of `file` (`{ kind, name }` with a local `uri` or a stored `path`). */
export function FileTile({ file: { kind, name, uri, path }, label, size = TILE_SIZE, onPress }) {
  const { colors } = useTheme();
  const { icon, tone } = KIND_APPEARANCE[kind];
  const tileStyle = [styles.tile, { width: size, height: size, borderColor: colors.border }];

  if (kind !== 'image') {
    return (
      <Touchable
        label={label}
        isDisabled={!onPress}
        onPress={onPress}
        style={[tileStyle, styles.document, { backgroundColor: colors.surface }]}
      >
        <IconTile icon={icon} tone={tone} size={size * ICON_SIZE_RATIO} />
        <Text variant="captionStrong" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {name ?? label}
        </Text>
      </Touchable>
    );
  }
  if (!uri) {
    return <MediaImage path={path} label={label} onPress={onPress} style={tileStyle} />;
  }
  return (
    <Touchable label={label} isDisabled={!onPress} onPress={onPress} style={tileStyle}>
      <Image source={{ uri }} cachePolicy="memory" accessibilityLabel="" style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.input, borderWidth: 1, overflow: 'hidden' },
  document: { justifyContent: 'space-between', padding: spacing.sm },
});
