import { StyleSheet, View } from 'react-native';
import { sumValues } from '../../functions/domain/arrays.js';
import { fonts, radii } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { getInitials } from '../utils/names.js';
import { Text } from './Text.js';

const TONES = ['accent', 'info', 'highlight', 'success', 'warning'];

// The tone depends on the initials only, so a full name and its short form have the same colour.
function getTone(initials) {
  return TONES[sumValues([...initials].map((character) => character.codePointAt(0))) % TONES.length];
}

export function Avatar({ name, size = 40 }) {
  const { colors } = useTheme();
  const initials = getInitials(name);
  const tone = getTone(initials);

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
