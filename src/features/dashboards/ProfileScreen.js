import { useTranslation } from 'react-i18next';
import { HeroScreen } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { AppearanceSection } from '../accounts/AppearanceSection.js';
import { FamilySection } from '../accounts/dashboardParts.js';
import { ProfileCard } from '../accounts/ProfileCard.js';
import { SignOutButton } from '../accounts/SignOutButton.js';
import { OfficeContact } from '../institute/OfficeContact.js';
import { NotificationSettings } from '../notifications/NotificationSettings.js';
import { LinkCodeSection } from '../parents/LinkCodeSection.js';
import { PrivacySection } from '../privacy/dashboardParts.js';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { role } = useUser();

  return (
    <HeroScreen title={t('navigation.profile')} subtitle={t(`roles.${role}`)} hero={<ProfileCard />}>
      <AppearanceSection />
      {role === 'student' ? <LinkCodeSection /> : null}
      <FamilySection />
      <NotificationSettings />
      {role === 'admin' ? null : <OfficeContact />}
      <PrivacySection />
      <SignOutButton />
    </HeroScreen>
  );
}
