import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '../../../functions/domain/phone.js';
import { Avatar, Column, HeroCard, IconButton, Row, Text } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';

export function ProfileCard() {
  const { t } = useTranslation();
  const { name, phone, email } = useUser();

  return (
    <HeroCard>
      <Row gap="md">
        <Avatar name={name} size={56} />
        <Column isFlexible>
          <Text variant="heading" color="onHero">
            {name}
          </Text>
          <Text color="onHeroSecondary">{formatPhoneNumber(phone)}</Text>
          <Text color="onHeroSecondary" numberOfLines={1}>
            {email ?? t('accounts.noEmail')}
          </Text>
        </Column>
        <IconButton
          icon="pencil-outline"
          variant="onHero"
          label={t('accounts.editProfile')}
          onPress={() => router.push('/edit-profile')}
        />
      </Row>
    </HeroCard>
  );
}
