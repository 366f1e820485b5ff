import { REMOVED_USER_NAME } from '../../functions/domain/deletion.js';
import { i18n } from '../services/i18n.js';

/** For a name in a record that outlives its user's account. The stored placeholder is shown in the app's language. */
export function formatAuthorName(name) {
  return name === REMOVED_USER_NAME ? i18n.t('common.deletedUser') : name;
}

export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return initialWords.map((word) => [...word][0]?.toUpperCase()).join('');
}
