import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section, SwitchRow } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useIsOffline } from '../../services/connectivity.js';
import { useUpdateProfile } from '../accounts/queries.js';
import { usePrivacyActions } from './queries.js';

export function PrivacySection() {
  const { t } = useTranslation();
  const { role, isNameHidden } = useUser();
  const isOffline = useIsOffline();
  const updateAction = useAction(useUpdateProfile());
  const downloadAction = useAction(usePrivacyActions().downloadData);
  const downloadHint = t(downloadAction.isPending ? 'privacy.preparing' : 'privacy.downloadHint');

  return (
    <Section title={t('privacy.title')}>
      <RowGroup>
        {role === 'student' ? (
          <SwitchRow
            icon="incognito"
            tone="highlight"
            title={t('privacy.hideName')}
            subtitle={t('privacy.hideNameHint')}
            value={isNameHidden}
            isDisabled={isOffline}
            onChange={(value) => updateAction.run({ isNameHidden: value })}
          />
        ) : null}
        <ListRow
          icon="shield-check-outline"
          tone="success"
          title={t('privacy.pageTitle')}
          subtitle={t('privacy.pageHint')}
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          icon="tray-arrow-down"
          tone="info"
          title={t('privacy.download')}
          subtitle={isOffline ? t('common.needsConnection') : downloadHint}
          onPress={isOffline ? undefined : downloadAction.run}
        />
        <ListRow
          icon="account-remove-outline"
          tone="danger"
          titleColor="danger"
          title={t('privacy.requestDeletion')}
          onPress={() => router.push('/delete-account')}
        />
      </RowGroup>
    </Section>
  );
}
