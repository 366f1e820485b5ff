import { toNestErrors } from '@hookform/resolvers';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { i18n } from '../../services/i18n.js';

function getDefaultMessage({ type, input, requirement }) {
  const isEmpty = input === null || input === undefined || input.length === 0;
  return isEmpty
    ? i18n.t('validation.required')
    : i18n.t([`validation.${type}`, 'validation.invalid'], { requirement });
}

// Metro resolves the library's valibotResolver as CommonJS, which bundles valibot and react-hook-form a second time.
function createResolver(schema) {
  return (values, _context, options) => {
    const { output, issues } = v.safeParse(schema, values, { message: getDefaultMessage, abortPipeEarly: true });
    if (!issues) {
      return { values: output, errors: {} };
    }
    const errorEntries = Object.entries(v.flatten(issues).nested ?? {}).map(([name, [message]]) => [
      name,
      { type: 'validate', message },
    ]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(errorEntries), options) };
  };
}

/** Returns a react-hook-form instance that validates with the valibot `schema`, the same one as its callable. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ defaultValues, resolver: createResolver(schema) });
}
