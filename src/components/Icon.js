import createIconSet from '@expo/vector-icons/createIconSet';
import { StyleSheet, View } from 'react-native';
import glyphMap from '../../assets/generated/iconGlyphs.json';
import iconFont from '../../assets/generated/icons.ttf';
import { radii } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';

// The subset of Material Community Icons that src/ uses. `npm run icons` generates it.
const IconGlyph = createIconSet(glyphMap, 'MarigoldIcons', iconFont);

export const ICON_FONT_SOURCES = IconGlyph.font;

/** A decorative icon. The control or text next to it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  if (!(name in glyphMap)) {
    console.error(`Icon name (${name}) is not in the icon set. Check its spelling and run "npm run icons".`);
  }
  return <IconGlyph name={name} size={size} color={colors[color]} aria-hidden />;
}

/** `tone` is a theme colour that has a tint: accent, success, danger, warning, info, highlight or neutral. */
export function IconTile({ icon, tone = 'accent', size = 44 }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.input, alignItems: 'center', justifyContent: 'center' },
});
