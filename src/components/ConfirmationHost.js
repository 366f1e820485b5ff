import { useTranslation } from 'react-i18next';
import { ThemeProvider } from '../contexts/ThemeContext.js';
import { resolveConfirmation, useConfirmation } from '../services/confirmation.js';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

function cancelConfirmation() {
  resolveConfirmation(false);
}

/** Shows the request of `requestConfirmation`. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const request = useConfirmation((state) => state.request);

  if (!request) {
    return null;
  }
  return (
    <ThemeProvider scheme={request.scheme}>
      <Sheet title={request.title} onClose={cancelConfirmation}>
        <Text variant="bodyLarge" color="textSecondary">
          {request.message}
        </Text>
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'primary'}
          onPress={() => resolveConfirmation(true)}
        />
        <Button label={request.cancelLabel ?? t('common.cancel')} variant="secondary" onPress={cancelConfirmation} />
      </Sheet>
    </ThemeProvider>
  );
}
