import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Icon, IconButton, Row, Text } from '../../../../components/index.js';
import { spacing } from '../../../../constants/theme.js';
import { useTheme } from '../../../../contexts/ThemeContext.js';
import { PanelPlaceholder } from '../PanelPlaceholder.js';
import { useClassMessages } from '../queries.js';
import { ChatComposer } from './ChatComposer.js';
import { ChatMessage } from './ChatMessage.js';

function PinnedMessage({ text, onUnpin }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row style={[styles.pinned, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name="pin" size={16} color="accent" />
      <Text variant="caption" style={styles.pinnedText}>
        {t('liveClasses.chat.pinned', { text })}
      </Text>
      {onUnpin ? (
        <IconButton icon="close" variant="plain" label={t('liveClasses.chat.unpin')} onPress={onUnpin} />
      ) : null}
    </Row>
  );
}

/** The pinned message, the messages and the composer. The optional props add the teacher's controls. */
export function ClassChat({ session, onSelectMessage, onUnpin, composerLeading }) {
  const { t } = useTranslation();
  const messagesQuery = useClassMessages(session.id);

  function renderMessage({ item }) {
    return (
      <ChatMessage message={item} isFromTeacher={item.authorId === session.teacherId} onSelect={onSelectMessage} />
    );
  }

  return (
    <>
      {session.pinnedMessage ? <PinnedMessage text={session.pinnedMessage.text} onUnpin={onUnpin} /> : null}
      {messagesQuery.data?.length > 0 ? (
        // The panel resizes often. An inverted list keeps the newest message in view, and FlashList 2.0 has no such mode.
        <FlatList
          inverted
          data={messagesQuery.data}
          renderItem={renderMessage}
          onEndReached={messagesQuery.loadMore}
          onEndReachedThreshold={0.2}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
        />
      ) : (
        <PanelPlaceholder query={messagesQuery} icon="message-outline" emptyMessage={t('liveClasses.chat.empty')} />
      )}
      <ChatComposer session={session} leading={composerLeading} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  pinned: { marginHorizontal: spacing.md, marginVertical: spacing.xs, paddingLeft: 10, borderRadius: 12 },
  pinnedText: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
