import { useTranslation } from 'react-i18next';
import { HeaderButton, Icon, Screen } from '../../../components/index.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { navigateBack } from '../../../utils/navigation.js';
import { useAnswerStore } from './responses.js';
import { Timer } from './Timer.js';

const SAVE_STATUSES = {
  saved: { icon: 'check-circle', color: 'success', textKey: 'exams.runner.saved' },
  offline: { icon: 'cloud-off-outline', color: 'warning', textKey: 'exams.runner.savedOffline' },
  uploaded: { icon: 'cloud-check-outline', color: 'warning', textKey: 'exams.runner.savedOnline' },
  failed: { icon: 'alert-circle', color: 'danger', textKey: 'exams.runner.notSaved' },
};

function SaveStatus({ session }) {
  const { t } = useTranslation();
  const savedStatus = useIsOffline() ? SAVE_STATUSES.offline : SAVE_STATUSES.saved;
  const hasFailedWrites = useAnswerStore(session, (store) => store.hasFailedWrites());
  const hasUnsavedAnswers = useAnswerStore(session, (store) => store.getUnsavedCount() > 0);
  const fullStorageStatus = hasUnsavedAnswers ? SAVE_STATUSES.failed : SAVE_STATUSES.uploaded;
  const { icon, color, textKey } = hasFailedWrites ? fullStorageStatus : savedStatus;

  return (
    <>
      <Icon name={icon} size={12} color={color} /> {t(textKey)}
    </>
  );
}

/** The runner's `Screen`. The header shows the offline state, because a banner would move the options under a finger. */
export function RunnerFrame({ session, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <Screen
      isPlain
      hasOfflineBanner={false}
      title={session.testTitle}
      subtitle={<SaveStatus session={session} />}
      leading={<HeaderButton icon="close" label={t('exams.runner.leave')} onPress={navigateBack} />}
      actions={<Timer session={session} />}
      {...screenProps}
    />
  );
}
