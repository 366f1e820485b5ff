import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, ListRow, Pill, Text } from '../../components/index.js';
import { fonts, radii } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { i18n } from '../../services/i18n.js';
import { countDaysUntil, formatAge, formatDateTime, formatPattern, formatShortDate } from '../../utils/formatDate.js';

const KIND_ICONS = {
  general: { icon: 'bullhorn-outline', tone: 'info' },
  special_class: { icon: 'star-four-points-outline', tone: 'success' },
};

/** "14 days to go", "Tomorrow, 10:00 am" or "Was on 3 Jan" */
export function formatCountdown(eventAt) {
  const dayCount = countDaysUntil(eventAt);
  if (dayCount < 0) {
    return i18n.t('announcements.wasOn', { date: formatShortDate(eventAt) });
  }
  return dayCount < 2 ? formatDateTime(eventAt) : i18n.t('announcements.daysToGo', { count: dayCount });
}

function formatTiming({ kind, eventAt, createdAt }) {
  if (!eventAt) {
    return formatAge(createdAt);
  }
  return kind === 'special_class' ? formatDateTime(eventAt) : formatCountdown(eventAt);
}

/** The date of an exam or event, or the icon of the other kinds. */
export function AnnouncementTile({ announcement: { kind, eventAt } }) {
  const { colors } = useTheme();
  if (KIND_ICONS[kind]) {
    return <IconTile {...KIND_ICONS[kind]} />;
  }

  const tone = kind === 'exam_date' ? 'accent' : 'highlight';
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text color={tone} allowFontScaling={false} style={styles.day}>
        {formatPattern(eventAt, 'd')}
      </Text>
      <Text variant="captionStrong" color={tone} allowFontScaling={false}>
        {formatPattern(eventAt, 'MMM')}
      </Text>
    </View>
  );
}

export function AnnouncementRow({ announcement, audienceName, isUnread }) {
  const { t } = useTranslation();
  const summary = `${t(`announcements.kinds.${announcement.kind}`)} · ${formatTiming(announcement)}`;
  return (
    <ListRow
      leading={<AnnouncementTile announcement={announcement} />}
      title={announcement.title}
      subtitle={audienceName ? `${summary}\n${audienceName}` : summary}
      trailing={isUnread ? <Pill label={t('announcements.new')} tone="primary" /> : undefined}
      onPress={() => router.push(`/announcement/${announcement.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: radii.input, alignItems: 'center', justifyContent: 'center' },
  day: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 19 },
});
