import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView } from '../../components/index.js';
import { formatLinkTarget } from './formatLinkTarget.js';
import { useOwnLinkRequests } from './queries.js';

const APPEARANCE_BY_STATUS = {
  none: { icon: 'account-child-outline' },
  requested: { icon: 'timer-sand' },
  rejected: { icon: 'account-cancel-outline', petalColor: 'dangerPetal' },
};

/** What a parent without a ward sees: an invitation, or the state of their request. */
export function NoWardState() {
  const { t } = useTranslation();

  function renderState(requests) {
    const request = requests.find(({ status }) => status === 'requested') ?? requests[0];
    const status = request?.status ?? 'none';
    return (
      <EmptyState
        {...APPEARANCE_BY_STATUS[status]}
        title={t(`parents.noWard.${status}.title`)}
        message={t(`parents.noWard.${status}.message`, { target: request && formatLinkTarget(request) })}
        action={{
          label: t(`parents.noWard.${status}.action`),
          variant: status === 'requested' ? 'secondary' : 'primary',
          onPress: () => router.push('/link-child'),
        }}
      />
    );
  }

  return (
    <QueryView query={useOwnLinkRequests()} isInline>
      {renderState}
    </QueryView>
  );
}
