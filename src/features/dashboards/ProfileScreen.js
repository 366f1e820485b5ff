import { useTranslation } from 'react-i18next';
import { HeroScreen } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { AppearanceSection } from '../accounts/AppearanceSection.js';
import { ProfileCard } from '../accounts/ProfileCard.js';
import { SignOutButton } from '../accounts/SignOutButton.js';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { role } = useUser();

  return (
    <HeroScreen title={t('navigation.profile')} subtitle={t(`roles.${role}`)} hero={<ProfileCard />}>
      <AppearanceSection />
      <SignOutButton />
    </HeroScreen>
  );
}
