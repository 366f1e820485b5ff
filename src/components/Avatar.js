import { StyleSheet, View } from 'react-native';
import { fonts, radii } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { getInitials } from '../utils/names.js';
import { getStableTone } from '../utils/tones.js';
import { Text } from './Text.js';

export function Avatar({ name, size = 40 }) {
  const { colors } = useTheme();
  const initials = getInitials(name);
  // The tone depends on the initials only, so a full name and its short form have the same colour.
  const tone = getStableTone(initials);

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Text
        color={tone}
        allowFontScaling={false}
        style={[styles.initials, { fontSize: size * 0.35, lineHeight: size * 0.55 }]}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: fonts.extraBold },
});
