import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '../../../../functions/domain/phone.js';
import { Notice, QueryView, RowsSkeleton, Screen, ScrollBody } from '../../../components/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { FamilyProfiles } from './FamilyProfiles.js';
import { useFamilyProfiles } from './queries.js';

export function SwitchProfileScreen() {
  const { t } = useTranslation();
  const { phone } = useUser();
  const profilesQuery = useFamilyProfiles();

  return (
    <Screen title={t('family.switchProfile')} subtitle={formatPhoneNumber(phone)}>
      <QueryView query={profilesQuery} skeleton={<RowsSkeleton count={3} />}>
        {(profiles) => (
          <ScrollBody onRefresh={profilesQuery.retry}>
            <FamilyProfiles profiles={profiles} />
            <Notice icon="shield-account-outline" message={t('family.separateData')} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
