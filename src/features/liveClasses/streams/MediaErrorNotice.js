import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import { Notice } from '../../../components/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { getErrorMessage, getErrorReason } from '../../../services/errors.js';

const DEVICES_BY_REASON = { 'microphone-denied': 'microphone', 'camera-denied': 'camera' };

/** Explains why the microphone or camera did not open. It calls `onRetry` when the user returns from Settings. */
export function MediaErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const [isInSettings, setIsInSettings] = useState(false);
  const settingsAction = useAction(() => {
    setIsInSettings(true);
    return Linking.openSettings();
  });

  // Android's permission dialog also resumes the app, so a retry on every resume would prompt in a loop.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (isInSettings && appState === 'active') {
        setIsInSettings(false);
        onRetry();
      }
    });
    return () => subscription.remove();
  }, [isInSettings, onRetry]);

  const device = DEVICES_BY_REASON[getErrorReason(error)];
  if (!device) {
    return (
      <Notice tone="danger" message={getErrorMessage(error)} action={{ label: t('common.retry'), onPress: onRetry }} />
    );
  }
  return (
    <Notice
      isCompact
      tone="warning"
      icon={`${device}-off`}
      title={t(`liveClasses.permission.${device}.title`)}
      message={t(`liveClasses.permission.${device}.${role}`)}
      action={{ label: t('liveClasses.permission.settings'), onPress: settingsAction.run }}
    />
  );
}
