import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '../../../../functions/domain/phone.js';
import { Screen, ScrollBody, Text } from '../../../components/index.js';
import { showToast } from '../../../services/toast.js';
import { useSignInActions } from '../queries.js';
import { ProfilePicker } from './ProfilePicker.js';

/** Follows the OTP of a shared number. It is not a route, so that `ticket` stays out of the URL. */
export function ChooseProfileStep({ phone, profiles, ticket }) {
  const { t } = useTranslation();
  const { chooseProfile } = useSignInActions();

  async function openProfile({ userId, pin }) {
    const { isGoogleLinkRefused } = await chooseProfile({ ticket, userId, pin });
    if (isGoogleLinkRefused) {
      showToast(t('family.googleNotLinked'), 'info');
    }
  }

  return (
    <Screen title={t('family.chooseTitle')} subtitle={formatPhoneNumber(phone)} hasOfflineBanner={false}>
      <ScrollBody gap="lg">
        <Text variant="bodyLarge" color="textSecondary">
          {t('family.chooseMessage')}
        </Text>
        <ProfilePicker profiles={profiles} onOpen={openProfile} />
      </ScrollBody>
    </Screen>
  );
}
