import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  ListRow,
  NetworkButton,
  RowGroup,
  Section,
  Sheet,
  Text,
} from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { formatLinkCode } from './formatLinkTarget.js';
import { useApprovedLinks, useLinkActions } from './queries.js';

/** On a student's Profile: the linked parents, and the code with which another parent requests a link. */
export function LinkCodeSection() {
  const { t } = useTranslation();
  const links = useApprovedLinks(useUser()).data ?? [];
  const { getLinkCode } = useLinkActions();
  const [code, setCode] = useState(null);
  const showAction = useAction(async () => setCode(await getLinkCode()));
  const showButton = (
    <NetworkButton
      label={t('parents.showCode')}
      variant="secondary"
      isCompact
      isLoading={showAction.isPending}
      onPress={showAction.run}
    />
  );

  return (
    <Section title={t('navigation.parents')}>
      <RowGroup>
        {links.map(({ id, parentName }) => (
          <ListRow
            key={id}
            leading={<Avatar name={parentName} size={44} />}
            title={parentName}
            subtitle={t('parents.parentAccess')}
          />
        ))}
        <ListRow
          icon="link-variant"
          tone="success"
          title={t('parents.linkCode')}
          subtitle={t('parents.linkCodePurpose')}
          action={showButton}
        />
      </RowGroup>
      {code ? (
        <Sheet title={t('parents.linkCode')} onClose={() => setCode(null)}>
          <Card>
            <Text variant="display" align="center" selectable style={{ letterSpacing: 4 }}>
              {formatLinkCode(code)}
            </Text>
          </Card>
          <Text variant="bodyLarge" color="textSecondary">
            {t('parents.linkCodeInstructions')}
          </Text>
          <Button label={t('common.done')} onPress={() => setCode(null)} />
        </Sheet>
      ) : null}
    </Section>
  );
}
