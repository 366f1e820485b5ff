import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SECOND_MS } from '../../../../../functions/domain/durations.js';
import { MAX_CLASS_MESSAGE_LENGTH } from '../../../../../functions/domain/liveClasses.js';
import { Column, IconButton, Row, Text, TextInput } from '../../../../components/index.js';
import { spacing } from '../../../../constants/theme.js';
import { useBackend } from '../../../../contexts/ServicesContext.js';
import { useTheme } from '../../../../contexts/ThemeContext.js';
import { useUser } from '../../../../contexts/UserContext.js';
import { useAction } from '../../../../hooks/useAction.js';
import { useIsOffline } from '../../../../services/connectivity.js';
import { AppError, getErrorReason } from '../../../../services/errors.js';
import { writeMessage } from '../queries.js';

/** Returns `[remainingSec, setRemainingSec]`. The value decreases to 0. */
function useCountdown() {
  const [remainingSec, setRemainingSec] = useState(0);

  useEffect(() => {
    const timer = remainingSec > 0 ? setTimeout(() => setRemainingSec(remainingSec - 1), SECOND_MS) : undefined;
    return () => clearTimeout(timer);
  }, [remainingSec]);

  return [remainingSec, setRemainingSec];
}

export function ChatComposer({ session, leading }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backend = useBackend();
  const user = useUser();
  const isOffline = useIsOffline();
  const [draft, setDraft] = useState('');
  const [cooldownSec, setCooldownSec] = useCountdown();
  const isStudent = user.role === 'student';

  async function sendDraft() {
    const text = draft.trim();
    setDraft('');
    try {
      await writeMessage(backend, session.id, user, text);
    } catch (error) {
      // After a timeout the write is still pending, and the list shows it as being sent.
      if (getErrorReason(error) !== 'timeout') {
        setDraft((laterDraft) => `${text} ${laterDraft}`.trim());
        throw new AppError('class-message-rejected', `The message write failed: ${error.message}`);
      }
    }
    setCooldownSec(isStudent ? session.chatIntervalSec : 0);
  }

  function getDisabledReason() {
    if (isStudent && !session.isChatEnabled) {
      return t('liveClasses.chat.disabled');
    }
    if (isOffline) {
      return t('common.waitingForConnection');
    }
    return cooldownSec > 0 ? t('liveClasses.chat.cooldown', { seconds: cooldownSec }) : null;
  }

  const sendAction = useAction(sendDraft);
  const disabledReason = getDisabledReason();
  const canSend = !disabledReason && draft.trim() !== '' && !sendAction.isPending;

  return (
    <Column gap="xs" style={styles.composer}>
      {disabledReason ? (
        <Text variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      ) : null}
      <Row>
        {leading}
        <TextInput
          label={t('liveClasses.chat.input')}
          placeholder={t('liveClasses.chat.input')}
          value={draft}
          onChangeText={setDraft}
          maxLength={MAX_CLASS_MESSAGE_LENGTH}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={() => canSend && sendAction.run()}
          trailing={
            <IconButton
              icon="send"
              variant="plain"
              label={t('liveClasses.chat.send')}
              isDisabled={!canSend}
              onPress={sendAction.run}
            />
          }
          frameStyle={[styles.frame, { backgroundColor: colors.background }]}
          style={styles.input}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { padding: spacing.md, paddingTop: spacing.xs },
  frame: { flex: 1, minHeight: 46, paddingRight: 2 },
  input: { fontSize: 14 },
});
