import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Avatar, CountBadge, ListRow, Text, TrailingValues } from '../../components/index.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { countDaysUntil, formatDay, formatTime } from '../../utils/formatDate.js';
import { getFirstName } from '../../utils/names.js';
import { useOpenChannel } from './queries.js';

export function ChannelRow({ channel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { role } = useUser();
  const openAction = useAction(useOpenChannel());
  const { lastMessageText, lastMessageAt } = channel;
  const name = role === 'parent' ? channel.teacherName : channel.parentName;

  const activity = lastMessageText ? (
    <TrailingValues gap="xs">
      <Text variant="caption" color="textSecondary">
        {countDaysUntil(lastMessageAt) === 0 ? formatTime(lastMessageAt) : formatDay(lastMessageAt)}
      </Text>
      <CountBadge count={channel[`${role}UnreadCount`]} tone="primary" />
    </TrailingValues>
  ) : undefined;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={role === 'parent' ? name : `${name} · ${getFirstName(channel.studentName)}`}
      subtitle={lastMessageText ?? t('chat.start')}
      subtitleLineCount={1}
      trailing={
        openAction.isPending ? (
          <ActivityIndicator color={colors.text} accessibilityLabel={t('common.loading')} />
        ) : (
          activity
        )
      }
      onPress={() => openAction.run(channel)}
    />
  );
}
