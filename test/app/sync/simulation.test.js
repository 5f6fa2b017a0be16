// Two devices share one week over a bad network. RUNS and SEED choose how many stories, and which.
import { addDays, addWeeks, weekRange } from '@awaybook/rules/dates';
import fc from 'fast-check';
import { callServer } from '../../../src/services/callServer';
import { applyAgain } from '../../../src/store/queue/actions';
import { createOrganization } from '../../support/people';
import { badNetwork, FATES } from './badNetwork';
import { entriesOnServer, serverAndDevices } from './serverAndDevices';

const RUNS = Number(process.env.RUNS ?? 30);
const SEED = Number(process.env.SEED ?? 2027);
const WEEKS_PER_PERSON = 200;

const server = serverAndDevices();

const ACTS = {
  async add({ device, values, story }) {
    await device.save(values);
    story.typed.push(values.note);
  },
  async edit({ device, values, story, pick }) {
    const entry = pick(await device.entries(story.isoWeek));
    if (!entry) return;
    await device.save(values, entry);
    story.typed.push(values.note);
    story.rewritten.push(entry.note);
  },
  async delete({ device, story, pick }) {
    const entry = pick(await device.entries(story.isoWeek));
    if (!entry) return;
    await device.delete(entry);
    story.deleted.push(entry);
  },
  async applyAgain({ device, story, pick }) {
    const change = pick(device.refused());
    if (!change) return;
    await device.dispatch(applyAgain(change));
    // The person has chosen their version over the one shown beside it.
    story.rewritten.push(change.refusal.current?.note);
  },
  send: ({ device, story }) => Promise.race([device.send(), story.network.holdsAnAnswer()]),
  restart: ({ device }) => device.restart(),
  deliverLate: ({ story }) => story.network.release(),
  async lockForAWhile(turn) {
    const { person, isoWeek } = turn.story;
    await person.try.post(`/weeks/${isoWeek}/submit`, {});
    await ACTS.send(turn);
    await person.try.post(`/weeks/${isoWeek}/reopen`, { comment: 'Not finished' });
  },
};

const steps = fc.array(
  fc.record({
    act: fc.constantFrom(...Object.keys(ACTS), 'add', 'edit', 'edit', 'send', 'send'),
    device: fc.nat(1),
    day: fc.nat(3),
    hour: fc.integer({ min: 10, max: 16 }),
    choice: fc.nat(20),
  }),
  { minLength: 20, maxLength: 40 },
);
const fates = fc.infiniteStream(fc.constantFrom(...FATES));

async function play(story, script) {
  for (const [number, { act, device, day, hour, choice }] of script.entries()) {
    const date = addDays(weekRange(story.isoWeek).from, day);
    await ACTS[act]({
      story,
      device: story.devices[device],
      values: { date, start: `${hour}:00`, end: `${hour + 2}:00`, note: `step ${number}` },
      pick: items => items[choice % items.length],
    });
  }
}

const notesOf = entries => entries.map(entry => entry.note);

async function expectAgreement({ person, isoWeek, devices, typed, rewritten, deleted }) {
  const saved = await entriesOnServer(person, isoWeek);
  for (const device of devices) {
    await device.dispatch(callServer({ url: '/health' }));
    expect(await device.entries(isoWeek)).toEqual(saved);
  }

  const refused = devices.flatMap(device => device.refused());
  const onServer = notesOf(saved);
  const needAttention = notesOf(refused.map(change => change.values));
  const accountedFor = [...onServer, ...needAttention, ...rewritten, ...notesOf(deleted)];
  const isOnServer = ({ id }) => saved.some(entry => entry.id === id);
  const ownerWasTold = ({ id }) => refused.some(change => change.deletes && change.entryId === id);
  expect({
    lost: typed.filter(note => !accountedFor.includes(note)),
    doubled: onServer.filter((note, index) => onServer.indexOf(note) !== index),
    revived: deleted.filter(entry => isOnServer(entry) && !ownerWasTold(entry)),
  }).toEqual({ lost: [], doubled: [], revived: [] });
}

test(
  `in ${RUNS} stories both devices end equal to the server, and no entry is lost`,
  async () => {
    let run = 0;
    let person;

    async function tell(script, luck) {
      if (run % WEEKS_PER_PERSON === 0) person = (await createOrganization(server)).admin;
      const isoWeek = addWeeks('2027-W01', -(run++ % WEEKS_PER_PERSON));
      const devices = [await server.device(person), await server.device(person)];
      const network = badNetwork(() => luck.next().value);
      devices.forEach(device => (device.network = network.carry));
      const story = { person, isoWeek, devices, network, typed: [], rewritten: [], deleted: [] };

      await play(story, script);
      await network.mend();
      for (const device of devices) expect(await device.reconnect()).toMatchObject({ unsent: 0 });
      await expectAgreement(story);
      devices.forEach(device => device.stop());
    }

    const settings = { seed: SEED, numRuns: RUNS, endOnFailure: true, unbiased: true };
    await fc.assert(fc.asyncProperty(steps, fates, tell), settings);
  },
  60_000 + RUNS * 3000,
);
