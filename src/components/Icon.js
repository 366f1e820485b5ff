import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { radii } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';

/** A decorative icon. The control or text next to it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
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
