import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { CATEGORIES_BY_ROLE } from '../../../functions/domain/notifications.js';
import { Notice, RowGroup, Section, SwitchRow } from '../../components/index.js';
import { toggleValue } from '../../components/OptionSheet.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useIsOffline } from '../../services/connectivity.js';
import { useUpdateProfile } from '../accounts/queries.js';
import { CATEGORY_APPEARANCE } from './categoryAppearance.js';
import { usePushPermission } from './pushPermission.js';

function CategorySwitch({ category }) {
  const { t } = useTranslation();
  const { role, mutedCategories } = useUser();
  const isOffline = useIsOffline();
  const updateProfile = useUpdateProfile();
  const toggleAction = useAction(() => updateProfile({ mutedCategories: toggleValue(mutedCategories, category) }));

  return (
    <SwitchRow
      {...CATEGORY_APPEARANCE[category]}
      title={t(`notifications.categories.${category}`, { context: role })}
      value={!mutedCategories.includes(category)}
      isDisabled={isOffline}
      onChange={toggleAction.run}
    />
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();
  const { role } = useUser();
  const { permission, requestPermission } = usePushPermission();
  const permissionActions = {
    denied: { label: t('common.openSettings'), onPress: () => Linking.openSettings() },
    undetermined: { label: t('notifications.turnOn'), onPress: requestPermission },
  };

  return (
    <Section title={t('notifications.title')}>
      {permissionActions[permission] ? (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title={t('notifications.offTitle')}
          message={t('notifications.offMessage')}
          action={permissionActions[permission]}
        />
      ) : null}
      <RowGroup>
        {CATEGORIES_BY_ROLE[role].map((category) => (
          <CategorySwitch key={category} category={category} />
        ))}
      </RowGroup>
    </Section>
  );
}
