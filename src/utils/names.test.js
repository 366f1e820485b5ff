import { REMOVED_USER_NAME } from '../../functions/domain/deletion.js';
import { i18n } from '../services/i18n.js';
import { formatAuthorName } from './names.js';

afterEach(() => i18n.changeLanguage('en'));

test("shows a removed user's placeholder in Hindi", async () => {
  await i18n.changeLanguage('hi');

  expect(formatAuthorName(REMOVED_USER_NAME)).toBe('हटाया गया खाता');
});

test('leaves any other name unchanged', () => {
  expect(formatAuthorName('Ravi Kumar')).toBe('Ravi Kumar');
});
