import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW } from '../../constants/colors.js';
import { radii, spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

export const TAB_BAR_HEIGHT = 72;

// A live blur costs too many frames on low-end Android phones.
const HAS_BLUR = Platform.OS === 'ios';

export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

function Tab({ tab, isActive, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable role="tab" label={t(tab.labelKey)} aria-selected={isActive} onPress={onPress} style={styles.tab}>
      <View style={[styles.iconCircle, { backgroundColor: isActive ? colors.primary : colors.transparent }]}>
        <Icon name={isActive ? tab.icon : `${tab.icon}-outline`} color={isActive ? 'onPrimary' : 'textSecondary'} />
      </View>
      <Text
        variant={isActive ? 'captionStrong' : 'caption'}
        color={isActive ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(tab.labelKey)}
      </Text>
    </Touchable>
  );
}

export function FloatingTabBar({ tabs, state, navigation }) {
  const { colors, isDark } = useTheme();
  const bottom = useTabBarOffset();
  const activeRouteName = state.routes[state.index].name;
  // The shadow is invisible in the dark theme, so a lighter colour separates the bar from the cards below it.
  const opaqueColor = isDark ? colors.surfaceMuted : colors.surface;
  const surfaceStyle = {
    backgroundColor: HAS_BLUR ? colors.surfaceTranslucent : opaqueColor,
    borderColor: colors.border,
  };

  return (
    <View style={[styles.overlay, { paddingBottom: bottom }]}>
      <View style={[styles.backing, { backgroundColor: colors.background }]} />
      <View style={styles.bar}>
        {HAS_BLUR ? <BlurView tint={isDark ? 'dark' : 'light'} style={styles.blur} /> : null}
        <View role="tablist" style={[styles.tabs, surfaceStyle]}>
          {tabs.map((tab) => (
            <Tab
              key={tab.routeName}
              tab={tab}
              isActive={tab.routeName === activeRouteName}
              onPress={() => navigation.navigate(tab.routeName)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Hides scrolled content that would show as a clipped strip below the bar.
  backing: { position: 'absolute', top: TAB_BAR_HEIGHT - radii.hero, bottom: 0, left: 0, right: 0 },
  bar: { width: '100%', maxWidth: 480, borderRadius: radii.hero, boxShadow: FLOATING_SHADOW },
  blur: { position: 'absolute', inset: 0, borderRadius: radii.hero, overflow: 'hidden' },
  tabs: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.hero,
    borderWidth: 1,
  },
  tab: { flexGrow: 1, flexShrink: 1, minWidth: 64, alignItems: 'center', justifyContent: 'center', gap: 1 },
  iconCircle: {
    width: 38,
    height: 38,
    borderRadius: 19,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
