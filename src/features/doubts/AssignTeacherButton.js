import { useTranslation } from 'react-i18next';
import { Button } from '../../components/index.js';
import { useIsOffline } from '../../services/connectivity.js';

export function AssignTeacherButton({ doubt, onPress, isCompact }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Button
      label={t(doubt.assignedTeacherId ? 'doubts.reassign' : 'doubts.assign')}
      icon="account-arrow-right-outline"
      variant={isCompact ? 'muted' : 'primary'}
      isCompact={isCompact}
      disabledReason={isOffline ? t('doubts.assignOffline') : undefined}
      onPress={onPress}
    />
  );
}
