import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, NetworkButton, Notice, Sheet, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useAction } from '../../../hooks/useAction.js';
import { usePersonActions } from '../queries.js';

export function PinResetSheet({ person, onClose }) {
  const { t } = useTranslation();
  const { resetPin } = usePersonActions();
  const [pin, setPin] = useState(null);
  const resetAction = useAction(async () => setPin(await resetPin(person.id)), { hasInlineError: true });

  return (
    <Sheet title={t(pin ? 'family.newPin' : 'people.resetPinTitle')} onClose={onClose}>
      <Text color="textSecondary">{t(pin ? 'people.sharePin' : 'people.resetPinMessage', { name: person.name })}</Text>
      {resetAction.errorMessage ? <Notice tone="danger" message={resetAction.errorMessage} /> : null}
      {pin ? (
        <>
          <Card>
            <Text variant="display" align="center" selectable style={styles.pin}>
              {pin}
            </Text>
          </Card>
          <Button label={t('common.done')} onPress={onClose} />
        </>
      ) : (
        <NetworkButton
          label={t('people.resetPin')}
          variant="danger"
          onPress={resetAction.run}
          isLoading={resetAction.isPending}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pin: { letterSpacing: spacing.md },
});
