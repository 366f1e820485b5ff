import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { redactContactDetails } from '../../functions/runtime/logger.js';

for (const phone of ['+919000000001', '90000 00001', '+91 (900) 000-0001', '900.000.0001']) {
  test(`redacts the phone ${phone}`, () => assert.equal(redactContactDetails(`to ${phone}!`), 'to [phone]!'));
}

test('redacts an e-mail address', () => {
  assert.equal(redactContactDetails('from <om.rao+jee@example.co.in>'), 'from <[e-mail]>');
});

test('redacts the fields of an error', () => {
  const script = `
    import { logError } from './functions/runtime/logger.js';
    logError('Failed', Object.assign(new Error('No route to +919000000001'), { rejected: ['om@example.com'] }));`;

  const { stderr } = spawnSync(process.execPath, ['--input-type=module', '--eval', script], { encoding: 'utf8' });

  assert.match(stderr, /No route to \[phone\].*rejected: \[ '\[e-mail\]' \]/);
});
