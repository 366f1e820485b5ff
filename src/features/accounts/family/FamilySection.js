import { useTranslation } from 'react-i18next';
import { FAMILY_ROLES } from '../../../../functions/domain/accounts.js';
import { QueryView, RowsSkeleton, Section } from '../../../components/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { FamilyProfiles } from './FamilyProfiles.js';
import { useFamilyProfiles } from './queries.js';

function ProfilesSection() {
  const { t } = useTranslation();
  const profilesQuery = useFamilyProfiles();

  return (
    <Section title={t('family.title')}>
      <QueryView query={profilesQuery} skeleton={<RowsSkeleton count={2} />} isInline>
        {(profiles) => <FamilyProfiles profiles={profiles} />}
      </QueryView>
    </Section>
  );
}

/** Renders nothing for staff, whose number is never shared. */
export function FamilySection() {
  return FAMILY_ROLES.includes(useUser().role) ? <ProfilesSection /> : null;
}
