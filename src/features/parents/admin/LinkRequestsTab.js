import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, ListRow, Pill, QueryList } from '../../../components/index.js';
import { formatAge } from '../../../utils/formatDate.js';
import { formatLinkTarget } from '../formatLinkTarget.js';
import { LinkDecisionSheet } from './LinkDecisionSheet.js';
import { usePendingLinkRequests } from './queries.js';

export function LinkRequestsTab() {
  const { t } = useTranslation();
  const [openRequest, setOpenRequest] = useState(null);

  function renderRequest(request) {
    const subtitle = `${t('parents.asksFor', { target: formatLinkTarget(request) })}\n${formatAge(request.createdAt)}`;
    return (
      <ListRow
        leading={<Avatar name={request.parentName} />}
        title={request.parentName}
        subtitle={subtitle}
        trailing={<Pill label={t('people.review')} tone="primary" />}
        onPress={() => setOpenRequest(request)}
      />
    );
  }

  return (
    <>
      <QueryList
        query={usePendingLinkRequests()}
        renderItem={renderRequest}
        emptyState={
          <EmptyState
            icon="account-child-outline"
            title={t('parents.noRequestsTitle')}
            message={t('parents.noRequestsMessage')}
          />
        }
      />
      {openRequest ? <LinkDecisionSheet request={openRequest} onClose={() => setOpenRequest(null)} /> : null}
    </>
  );
}
