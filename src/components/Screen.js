import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing } from '../constants/theme.js';
import { BottomInsetContext, useBottomInset } from '../contexts/BottomInsetContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { FadeIn } from './FadeIn.js';
import { FloatingActionArea } from './FloatingActionArea.js';
import { Gradient } from './Gradient.js';
import { Header } from './Header.js';
import { KeyboardAvoider } from './KeyboardAvoider.js';
import { OfflineBanner } from './OfflineBanner.js';
import { useContentPadding, useRefreshControl } from './ScrollBody.js';

const HERO_OVERLAP = 52;

function Footer({ children }) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: isKeyboardVisible ? 0 : bottomInset,
        },
      ]}
    >
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

/**
 * The frame of a screen: header, Offline banner, body, and a `footer` that stays above the keyboard.
 * The body is a `ScrollBody`, `QueryView` or `QueryList`. The remaining props go to `Header`.
 */
export function Screen({
  headerContent,
  footer,
  floatingAction,
  hasOfflineBanner = true,
  offlineHint,
  children,
  ...headerProps
}) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoider style={[styles.screen, { backgroundColor: colors.background }]}>
      <Header {...headerProps}>{headerContent}</Header>
      <View style={styles.body}>
        {hasOfflineBanner ? <OfflineBanner hint={offlineHint} style={styles.banner} /> : null}
        <BottomInsetContext value={footer ? 0 : bottomInset}>
          <FloatingActionArea action={floatingAction}>{children}</FloatingActionArea>
        </BottomInsetContext>
      </View>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoider>
  );
}

/** A screen whose header scrolls with its `children`. A `hero` card overlaps the header. */
export function HeroScreen({ hero, headerContent, footer, onRefresh, children, ...headerProps }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh, top);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.md)}
      >
        <Header {...headerProps} style={hero ? styles.heroHeader : null}>
          {headerContent}
        </Header>
        <FadeIn style={[contentPadding, styles.heroContent, hero ? styles.overlappingContent : null]}>
          {hero}
          <OfflineBanner />
          {children}
        </FadeIn>
      </ScrollView>
      {isScrolled ? <Gradient style={[styles.statusBarBackground, { height: top }]} /> : null}
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { ...contentColumn, flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginTop: 14, marginBottom: spacing.xs },
  footer: { borderTopWidth: 1 },
  footerContent: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heroHeader: { paddingBottom: HERO_OVERLAP + 14 },
  heroContent: { ...contentColumn, gap: spacing.md },
  overlappingContent: { marginTop: -HERO_OVERLAP, paddingTop: 0 },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
});
