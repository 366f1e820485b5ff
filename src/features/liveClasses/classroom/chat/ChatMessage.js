import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Column, Icon, Text, Touchable } from '../../../../components/index.js';
import { MIN_TOUCH_SIZE, spacing } from '../../../../constants/theme.js';
import { useUser } from '../../../../contexts/UserContext.js';
import { getFirstName } from '../../../../utils/names.js';

/** With `onSelect(message)`, the row is a button. */
export const ChatMessage = memo(function ChatMessage({ message, isFromTeacher, onSelect }) {
  const { t } = useTranslation();
  const { authorId, authorName, text, hasPendingWrites } = message;
  const otherName = isFromTeacher ? `${authorName} · ${t('roles.teacher')}` : getFirstName(authorName);
  const byline = authorId === useUser().id ? t('liveClasses.room.you') : otherName;

  const content = (
    <>
      <Avatar name={authorName} size={32} />
      <Column isFlexible>
        <Text variant="captionStrong" color={isFromTeacher ? 'accent' : 'textSecondary'} numberOfLines={1}>
          {hasPendingWrites ? t('liveClasses.chat.sending') : byline}
        </Text>
        <Text>{text}</Text>
      </Column>
    </>
  );

  if (!onSelect) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable accessibilityHint={t('common.moreOptions')} onPress={() => onSelect(message)} style={styles.row}>
      {content}
      <Icon name="dots-vertical" size={18} color="textSecondary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
});
