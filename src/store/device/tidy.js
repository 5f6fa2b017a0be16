import { finishedWith } from '../queue/changes';

const KEPT_FOR_MS = 35 * 24 * 60 * 60 * 1000;

async function removeFrom(shelf, choose) {
  await shelf.remove(choose(await shelf.all()).map(record => record.id));
}

/** Drops old answers, and with them the sent changes that served to bring them up to date. */
export async function dropOldRecords(device, accountId) {
  const cutOff = Date.now() - KEPT_FOR_MS;
  await removeFrom(device.shelf(accountId, 'answers'), answers =>
    answers.filter(answer => answer.savedAt < cutOff),
  );
  await removeFrom(device.shelf(accountId, 'changes'), changes =>
    finishedWith(changes).filter(change => change.settledAt < cutOff),
  );
}

/** Drops all that came from the server, which leaves only the person's unsent work. */
export async function dropServerRecords(device, accountId) {
  await device.shelf(accountId, 'answers').clear();
  await removeFrom(device.shelf(accountId, 'changes'), finishedWith);
}
