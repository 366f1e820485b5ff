import { DrawerActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, radii, spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { navigateBack } from '../utils/navigation.js';
import { IconButton } from './Button.js';
import { Gradient } from './Gradient.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

const IsPlainHeaderContext = createContext(false);

/** An `IconButton` in the colours of the enclosing header. */
export function HeaderButton(iconButtonProps) {
  return <IconButton variant={useContext(IsPlainHeaderContext) ? 'muted' : 'onPrimary'} {...iconButtonProps} />;
}

function NavigationButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (navigation.getState()?.type === 'tab') {
    return (
      <HeaderButton
        icon="menu"
        label={t('navigation.openMenu')}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    );
  }
  return <HeaderButton icon="arrow-left" label={t('common.back')} onPress={navigateBack} />;
}

/** The gradient header, or with `isPlain` the flat one. `leading` defaults to Menu on a tab and to Back elsewhere. */
export function Header({ title, subtitle, leading = <NavigationButton />, actions, isPlain = false, style, children }) {
  const { isDark } = useTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const Surface = isPlain ? View : Gradient;

  return (
    <IsPlainHeaderContext value={isPlain}>
      {isFocused ? <StatusBar style={isPlain && isDark ? 'light' : 'dark'} /> : null}
      <Surface style={[isPlain ? styles.plain : styles.gradient, { paddingTop: top + spacing.md }, style]}>
        <Column gap="md" style={styles.content}>
          <Row gap="md">
            {leading}
            <Column isFlexible>
              <Text
                variant={isPlain ? 'heading' : 'title'}
                color={isPlain ? 'text' : 'onPrimary'}
                role="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text
                  variant="caption"
                  color={isPlain ? 'textSecondary' : 'onPrimarySecondary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.4}
                >
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            {actions ? <Row>{actions}</Row> : null}
          </Row>
          {children}
        </Column>
      </Surface>
    </IsPlainHeaderContext>
  );
}

const styles = StyleSheet.create({
  gradient: { paddingBottom: 18, borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  plain: { paddingBottom: spacing.sm },
  content: { ...contentColumn, paddingHorizontal: spacing.lg },
});
