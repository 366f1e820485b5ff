import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/index.js';
import { OptionCard } from '../../components/index.js';
import { ROLE_APPEARANCE } from './roleAppearance.js';

export function RoleOptions({ roles, value, onChange }) {
  const { t } = useTranslation();

  return roles.map((role) => (
    <OptionCard
      key={role}
      {...ROLE_APPEARANCE[role]}
      title={t(`roles.${role}`)}
      subtitle={t(`accounts.roleSummary.${role}`)}
      isSelected={role === value}
      onPress={() => onChange(role)}
    />
  ));
}

/** Picks the form's `role` from `roles`. */
export function RoleField({ label, hint, roles }) {
  const { field } = useController({ name: 'role' });
  return (
    <Field label={label} hint={hint}>
      <RoleOptions roles={roles} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
