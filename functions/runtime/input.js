import { HttpsError } from 'firebase-functions/v2/https';
import * as v from 'valibot';

/** Returns the output of `schema` or throws `invalid-argument`. The message omits the value, which can be personal. */
export function parseInput(schema, input) {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) {
    return result.output;
  }

  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? 'input';
  const expectation = issue.expected ?? issue.message;
  throw new HttpsError('invalid-argument', `${field} failed the ${issue.type} validation (expected ${expectation})`, {
    reason: 'invalid-input',
    field,
  });
}
