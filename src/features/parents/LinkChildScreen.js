import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { linkRequestSchema } from '../../../functions/domain/parents.js';
import { ChoiceField, FormScreen, TextField, useSchemaForm } from '../../components/form/index.js';
import { Avatar, IconButton, ListRow, Pill, RowGroup, Section } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { formatAge } from '../../utils/formatDate.js';
import { PhoneField } from '../accounts/PhoneField.js';
import { formatLinkTarget } from './formatLinkTarget.js';
import { useLinkActions, useOwnLinkRequests, useWards } from './queries.js';

const APPEARANCE_BY_STATUS = {
  requested: { icon: 'timer-sand', tone: 'warning' },
  rejected: { icon: 'account-cancel-outline', tone: 'danger' },
};

function LinkRequestRow({ request }) {
  const { t } = useTranslation();
  const withdrawAction = useAction(useLinkActions().withdrawRequest, { successMessage: t('parents.withdraw.done') });
  const target = formatLinkTarget(request);

  async function confirmWithdrawal() {
    const isConfirmed = await requestConfirmation({
      title: t('parents.withdraw.title'),
      message: t('parents.withdraw.message', { target }),
      confirmLabel: t('parents.withdraw.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await withdrawAction.run(request.id);
    }
  }

  return (
    <ListRow
      {...APPEARANCE_BY_STATUS[request.status]}
      title={target}
      subtitle={`${t(`parents.status.${request.status}`)} · ${formatAge(request.createdAt)}`}
      action={
        <IconButton
          icon="close"
          label={t('parents.withdraw.label', { target })}
          isLoading={withdrawAction.isPending}
          onPress={confirmWithdrawal}
        />
      }
    />
  );
}

function LinkStatusSection() {
  const { t } = useTranslation();
  const wards = useWards().data ?? [];
  const requests = useOwnLinkRequests().data ?? [];

  if (wards.length + requests.length === 0) {
    return null;
  }
  return (
    <Section title={t('parents.yourChildren')}>
      <RowGroup>
        {wards.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} size={44} />}
            title={name}
            trailing={<Pill label={t('parents.status.approved')} tone="success" />}
          />
        ))}
        {requests.map((request) => (
          <LinkRequestRow key={request.id} request={request} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function LinkChildScreen() {
  const { t } = useTranslation();
  const { requestLink } = useLinkActions();
  const form = useSchemaForm(linkRequestSchema, { method: 'phone', phone: '', code: '' });
  const method = useWatch({ control: form.control, name: 'method' });
  const methodOptions = [
    { value: 'phone', label: t('parents.byPhone') },
    { value: 'code', label: t('parents.byCode') },
  ];

  return (
    <FormScreen
      title={t('navigation.linkChild')}
      subtitle={t('parents.linkHint')}
      form={form}
      submitLabel={t('parents.sendRequest')}
      onSubmit={requestLink}
      successMessage={t('parents.requestSent')}
    >
      <ChoiceField name="method" options={methodOptions} />
      {/* The field stays mounted, because it holds the typed text. */}
      <View style={{ display: method === 'phone' ? 'flex' : 'none' }}>
        <PhoneField name="phone" label={t('parents.childPhone')} hint={t('parents.childPhoneHint')} />
      </View>
      {method === 'code' ? (
        <TextField
          name="code"
          label={t('parents.linkCode')}
          hint={t('parents.linkCodeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ) : null}
      <LinkStatusSection />
    </FormScreen>
  );
}
