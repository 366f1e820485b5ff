import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { useSignInActions } from '../queries.js';
import { ProfilePicker } from './ProfilePicker.js';
import { useFamilyActions } from './queries.js';

/** The signed-in user's family: a row to switch to each of `profiles`, and the rows that manage them. */
export function FamilyProfiles({ profiles }) {
  const { t } = useTranslation();
  const user = useUser();
  const { switchProfile } = useFamilyActions();
  const { requestCode } = useSignInActions();
  const isShared = profiles.length > 1;
  const hasPin = profiles.some((profile) => profile.id === user.id && profile.hasPin);

  return (
    <ProfilePicker
      profiles={profiles}
      currentUserId={user.id}
      onOpen={switchProfile}
      onRequestCode={() => requestCode(user.phone)}
    >
      <ListRow
        icon="account-plus-outline"
        title={t('family.add')}
        subtitle={t('family.addHint')}
        onPress={() => router.push('/add-family-profile')}
      />
      {user.role === 'parent' && isShared ? (
        <ListRow
          icon="form-textbox-password"
          tone={hasPin ? 'neutral' : 'warning'}
          title={t(hasPin ? 'family.changePin' : 'family.choosePin')}
          subtitle={t('family.pinPurpose')}
          onPress={() => router.push('/parent-pin')}
        />
      ) : null}
    </ProfilePicker>
  );
}
