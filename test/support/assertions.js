import assert from 'node:assert/strict';

/** Compares only the fields that `expected` names. */
export const assertHas = (actual, expected) =>
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map(key => [key, actual[key]])),
    expected,
  );

/** Takes the answer of `person.try.…`, and checks its status and, if given, its message. */
export function assertRefused({ status, body }, expectedStatus, message = /./) {
  assert.equal(status, expectedStatus, JSON.stringify(body));
  assert.match(body.error.message, message);
}

/** For simultaneous calls, whose answers may come in any order. */
export const assertStatuses = (answers, expected) =>
  assert.deepEqual(answers.map(({ status }) => status).sort(), expected);
