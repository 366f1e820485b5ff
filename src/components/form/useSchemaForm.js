import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { i18n } from '../../services/i18n.js';

function getDefaultMessage({ type, input, requirement }) {
  const isEmpty = input === null || input === undefined || input.length === 0;
  return isEmpty
    ? i18n.t('validation.required')
    : i18n.t([`validation.${type}`, 'validation.invalid'], { requirement });
}

/** Returns a react-hook-form instance that validates with the valibot `schema`, the same one as its callable. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ defaultValues, resolver: valibotResolver(schema, { message: getDefaultMessage }) });
}
