import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeaderButton, Text } from '../../components/index.js';
import { radii } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useUnreadCount } from './queries.js';

export function NotificationBell() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const count = useUnreadCount();

  return (
    <HeaderButton
      icon="bell-outline"
      label={count > 0 ? t('notifications.bellUnread', { count }) : t('notifications.title')}
      onPress={() => router.push('/notifications')}
    >
      {count > 0 ? (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.onPrimary }]}>
          <Text variant="captionStrong" color="onHero" allowFontScaling={false} numberOfLines={1} style={styles.count}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      ) : null}
    </HeaderButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { fontSize: 11 },
});
