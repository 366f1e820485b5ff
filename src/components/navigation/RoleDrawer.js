import { DrawerContentScrollView, useDrawerStatus } from '@react-navigation/drawer';
import { router, usePathname } from 'expo-router';
import { Drawer } from 'expo-router/drawer';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FAMILY_ROLES } from '../../../functions/domain/accounts.js';
import { ROLE_DRAWER_LINKS, ROLE_TABS } from '../../constants/navigation.js';
import { radii, spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useInstitute } from '../../services/institute.js';
import { Avatar, Column, Divider, Gradient, Icon, Logo, Row, Text, Touchable } from '../index.js';

const SWITCH_PROFILE_LINK = { href: '/switch-profile', labelKey: 'family.switchProfile', icon: 'account-switch' };

function DrawerHeader() {
  const { t } = useTranslation();
  const { name, role } = useUser();
  const instituteName = useInstitute((institute) => institute.name);
  const { top } = useSafeAreaInsets();

  return (
    <Gradient style={[styles.header, { paddingTop: top + spacing.lg }]}>
      <Row justify="space-between">
        <Avatar name={name} size={52} />
        <Logo size={52} color="primaryOverlay" />
      </Row>
      <Column>
        <Text variant="title" color="onPrimary" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="onPrimarySecondary">{`${t(`roles.${role}`)} · ${instituteName}`}</Text>
      </Column>
    </Gradient>
  );
}

function DrawerContent({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { role } = useUser();
  const pathname = usePathname();
  const isClosed = useDrawerStatus() === 'closed';

  function renderLink({ href, labelKey, icon }) {
    const isActive = pathname === href;
    const color = isActive ? 'accent' : 'text';

    function handlePress() {
      navigation.closeDrawer();
      router.navigate(href);
    }

    return (
      <Touchable
        key={href}
        role="link"
        label={t(labelKey)}
        onPress={handlePress}
        style={[styles.link, isActive && { backgroundColor: colors.accentTint }]}
      >
        <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
        <Text variant="bodyStrong" color={color}>
          {t(labelKey)}
        </Text>
      </Touchable>
    );
  }

  return (
    <DrawerContentScrollView aria-hidden={isClosed} contentContainerStyle={styles.content}>
      <DrawerHeader />
      {ROLE_TABS[role].map((tab) => renderLink({ ...tab, href: `/${tab.routeName}` }))}
      <Divider style={styles.divider} />
      {ROLE_DRAWER_LINKS[role].map(renderLink)}
      {FAMILY_ROLES.includes(role) ? renderLink(SWITCH_PROFILE_LINK) : null}
    </DrawerContentScrollView>
  );
}

/** The drawer starts closed, so its content renders in the background after the first frame of the home screen. */
function DeferredDrawerContent({ navigation }) {
  const isAfterFirstRender = useDeferredValue(true, false);
  return isAfterFirstRender ? <DrawerContent navigation={navigation} /> : null;
}

export function RoleDrawer() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const screenOptions = {
    headerShown: false,
    drawerType: 'front',
    drawerStyle: [styles.drawer, { backgroundColor: colors.surface }],
    overlayAccessibilityLabel: t('common.close'),
  };

  return (
    <Drawer
      screenOptions={screenOptions}
      drawerContent={(contentProps) => <DeferredDrawerContent {...contentProps} />}
    />
  );
}

const styles = StyleSheet.create({
  drawer: { width: 296, borderTopRightRadius: 0 },
  content: { paddingTop: 0, paddingStart: 0, paddingEnd: 0 },
  header: { gap: spacing.md, marginBottom: spacing.md, padding: spacing.lg, borderBottomRightRadius: radii.sheet },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 46,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  divider: { marginVertical: spacing.sm, marginHorizontal: spacing.xl },
});
