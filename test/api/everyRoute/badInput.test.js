// Each route's working example, with one or two of its values spoilt. RUNS and SEED widen the search.
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import { sql } from '../../../server/db/sql.js';
import { stageWithEveryKindOfCaller } from '../../routes/cast.js';
import { examples, fieldsOf } from '../../routes/examples.js';
import { serverForThisFile } from '../../support/api.js';

const server = serverForThisFile();
const numRuns = Number(process.env.RUNS ?? 20);
const seed = Number(process.env.SEED ?? 1);

const asCursor = key => Buffer.from(JSON.stringify(key)).toString('base64url');
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

const badText = fc.constantFrom(
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    "'; --",
    '%',
    '\\',
    '__proto__',
    'constructor',
    '💥'.repeat(60),
    'x'.repeat(2001),
  ],
  ...[
    '2027-02-30',
    '0000-01-01',
    '1900-01-01',
    '2199-12-31',
    '9999-12-31',
    '2027-1-5',
    '2036-12-31',
  ],
  ...[
    '2027-W53',
    '2027-W00',
    '1900-W01',
    '2199-W52',
    '24:00',
    '99:99',
    '-1',
    '1e9',
    'NaN',
    NO_SUCH_ID,
  ],
  ...[[], ['\0', NO_SUCH_ID], ['2027-02-30', NO_SUCH_ID], [1e30]].map(asCursor),
);
const badValue = fc.oneof(
  badText,
  fc.constantFrom(
    ...[null, undefined, true, false, 0, -1, 0.001, 40_000, 2 ** 31, 2 ** 53, 1e308, '\ud800'],
    ...[[], {}, [null], [{}], [[]], ['\0'], { length: 1e9 }, Array(500).fill(1)],
    JSON.parse('['.repeat(2000) + ']'.repeat(2000)),
  ),
);

const stepsInward = fc.array(fc.nat(11), { maxLength: 2 });

/** Each of `steps` picks a part of a list or an object, and the part reached is replaced. */
function replaceWithin(whole, [step, ...steps], value) {
  const keys = typeof whole === 'object' ? Object.keys(whole ?? {}) : [];
  if (step === undefined || keys.length === 0) return value;
  const key = keys[step % keys.length];
  return Object.assign(structuredClone(whole), { [key]: replaceWithin(whole[key], steps, value) });
}

/** Makes functions that take a call and give it back with a value spoilt. */
function spoilersOf(route) {
  const spoil = (values, change) =>
    values.map(value =>
      Object.assign(call => change(call, value), {
        toString: () => fc.stringify(change({}, value)).slice(0, 200),
      }),
    );
  // A PUT to an unknown id is a good call, and makes a record that nothing would tidy.
  const spoilsPath = text => text !== '' && !(route.method === 'PUT' && text === NO_SUCH_ID);
  const inPath = fieldsOf(route.params).map(field =>
    spoil(badText.filter(spoilsPath), (call, value) => ({ ...call, [field]: value })),
  );
  if (route.uploadBytes) {
    const bytes = fc.oneof(
      badText,
      fc.uint8Array({ minLength: 50 }),
      fc.constant('PK\x03\x04 cut short'),
    );
    return [spoil(bytes, (call, value) => ({ ...call, data: Buffer.from(value) }))];
  }
  const inData = fieldsOf(route.body ?? route.query).map(field =>
    spoil(fc.tuple(route.body ? badValue : badText, stepsInward), (call, [value, steps]) => ({
      ...call,
      data: { ...call.data, [field]: replaceWithin(call.data?.[field], steps, value) },
    })),
  );
  return [...inPath, ...inData];
}

describe('bad input is taken or clearly refused, and never a fault', () => {
  let stage;
  before(async () => (stage = await stageWithEveryKindOfCaller(server)));

  for (const [index, { name, route, allowed, prepare, send }] of examples.entries()) {
    const spoilers = spoilersOf(route);
    if (spoilers.length === 0) continue;

    test(name, async () => {
      let call;
      const survives = async chosen => {
        if (route.limits.length > 0) await server.db.run(sql`delete from rate_limits`);
        call ??= await prepare(stage);
        const spoilt = chosen.reduce((soFar, spoil) => spoil(soFar), call);
        const { status, body } = await send(call.as ?? stage[allowed[0]], spoilt, { dryRun: true });

        assert.ok(status < 500, `answered ${status}`);
        if (status >= 400) {
          assert.match(body.error.message, /^(?!Invalid input).{10,}/s);
        } else if (route.method !== 'GET' && !route.dryRun) {
          await stage.tidy(body);
          call = undefined;
        }
      };
      const oneOrTwo = fc.array(fc.oneof(...spoilers), { minLength: 1, maxLength: 2 });
      await fc
        .assert(fc.asyncProperty(oneOrTwo, survives), {
          numRuns,
          seed: seed + index,
          endOnFailure: true,
          includeErrorInReport: true,
        })
        .finally(() => stage.tidy());
    });
  }
});
