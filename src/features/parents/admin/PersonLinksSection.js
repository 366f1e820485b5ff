import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, QueryView, RowGroup, RowsSkeleton, Section, TextLink } from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { requestConfirmation } from '../../../services/confirmation.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { formatLongDate } from '../../../utils/formatDate.js';
import { useApprovedLinks, useLinkActions } from '../queries.js';

function LinkRow({ link, showsParent }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const revokeAction = useAction(useLinkActions().revokeLink, { successMessage: t('parents.linkRevoked') });
  const { parentName, studentName } = link;
  const [personId, name] = showsParent ? [link.parentId, parentName] : [link.studentId, studentName];

  async function confirmRevoke() {
    const confirmation = {
      title: t('parents.revokeTitle'),
      message: t('parents.revokeMessage', { parentName, studentName }),
      confirmLabel: t('parents.revokeConfirm'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      await revokeAction.run(link);
    }
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t('parents.linkedOn', { date: formatLongDate(link.createdAt) })}
      onPress={() => router.push(`/person/${personId}`)}
      action={
        <TextLink
          label={t('parents.revoke')}
          color="danger"
          isDisabled={isOffline || revokeAction.isPending}
          onPress={confirmRevoke}
        />
      }
    />
  );
}

/** A student's parents, or a parent's children. */
export function PersonLinksSection({ person }) {
  const { t } = useTranslation();
  const isStudent = person.role === 'student';

  return (
    <Section title={t(isStudent ? 'navigation.parents' : 'parents.children')}>
      <QueryView query={useApprovedLinks(person)} skeleton={<RowsSkeleton count={1} />} isInline>
        {(links) => (
          <RowGroup>
            {links.map((link) => (
              <LinkRow key={link.id} link={link} showsParent={isStudent} />
            ))}
            {links.length === 0 ? (
              <ListRow
                icon="link-variant-off"
                tone="neutral"
                title={t('parents.noLinks')}
                subtitle={t('parents.noLinksHint')}
              />
            ) : null}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
