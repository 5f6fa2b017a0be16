/**
 * The queue is a log of changes to entries, in the order in which they were made.
 *
 * @typedef {object} Change
 * @property {string} id Sorts in the order of making.
 * @property {string} entryId
 * @property {string} memberId
 * @property {boolean} deletes
 * @property {object} values The entry's fields: as typed, or as they were when it was deleted.
 * @property {object} [base] The server's entry that the person opened.
 * @property {string} [after] Or else the change, unsent at the time, on top of which this one was made.
 * @property {'waiting' | 'sent' | 'refused' | 'superseded'} status
 * @property {?object} [saved] Once sent: the server's entry, or null after a deletion.
 * @property {{message: string, conflict: boolean, current: ?object}} [refusal]
 * @property {number} [settledAt]
 */

export const isWaiting = change => change.status === 'waiting';
export const isRefused = change => change.status === 'refused';

export const inOrder = changes => [...changes].sort((a, b) => (a.id < b.id ? -1 : 1));

/** An id that sorts after all of `changes`, even if the device's clock has been put back. */
export function nextChangeId(changes, now, unique) {
  const latest = changes.length > 0 ? parseInt(changes[changes.length - 1].id, 10) : 0;
  return `${String(Math.max(now, latest + 1)).padStart(15, '0')}-${unique}`;
}

/** The server's entry that a change builds on, which its forerunner may only just have made. */
export function baseOf(change, changes) {
  const forerunner = changes.find(other => other.id === change.after);
  return forerunner ? forerunner.saved ?? baseOf(forerunner, changes) : change.base;
}

/** The settled changes that nothing unsettled depends on. */
export function finishedWith(changes) {
  const open = changes.filter(change => isWaiting(change) || isRefused(change));
  const openEntryIds = new Set(open.map(change => change.entryId));
  return changes.filter(change => !openEntryIds.has(change.entryId));
}

const unsentEntry = ({ id, entryId, memberId, values }) => ({
  ...values,
  id: entryId,
  memberId,
  changeId: id,
  unsent: true,
});

/**
 * The server's entries with this device's changes laid over them: those still waiting, and those
 * confirmed after the server gave its answer.
 */
export function withChanges({ entries = [], seenChange = '' }, changes) {
  const byId = new Map(entries.map(entry => [entry.id, entry]));
  for (const change of changes) {
    const sentSince = change.status === 'sent' && change.id > seenChange;
    if (!isWaiting(change) && !sentSince) continue;

    if (change.deletes) {
      byId.delete(change.entryId);
    } else if (isWaiting(change)) {
      byId.set(change.entryId, unsentEntry(change));
    } else if (change.saved.version > (byId.get(change.entryId)?.version ?? 0)) {
      byId.set(change.entryId, change.saved);
    }
  }
  return [...byId.values()];
}
