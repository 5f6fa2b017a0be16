import { finished, PassThrough } from 'node:stream';
import QueryStream from 'pg-query-stream';
import { rethrowOutage } from '../db/database.js';

/** Lets `places` callers in at a time, in order of arrival. */
function createGate(places) {
  const waiting = [];
  let inside = 0;
  return {
    enter: () => (++inside > places ? new Promise(admit => waiting.push(admit)) : undefined),
    leave() {
      inside--;
      waiting.shift()?.();
    },
  };
}

function openCursor(client, { text, values }, { batchSize, signal }) {
  // The cursor hangs if it is closed on a lost connection, so readers get a stream in front of
  // it, and a read that ends early drops the connection.
  const rows = new PassThrough({ objectMode: true, highWaterMark: 1, signal });
  const fail = error => rows.destroy(error);
  client.on('error', fail);
  finished(rows, error => client.off('error', fail).release(error));
  return client.query(new QueryStream(text, values, { batchSize })).on('error', fail).pipe(rows);
}

/**
 * Makes a reader of results too large to hold in memory. Each read keeps a pooled connection, so
 * only `atOnce` of them run together, and none for longer than `deadlineMs`.
 */
export function cursorReader({ atOnce, deadlineMs }) {
  const gate = createGate(atOnce);
  return async function* readRows(pool, query, batchSize) {
    await gate.enter();
    let rows;
    try {
      const client = await pool.connect();
      rows = openCursor(client, query, { batchSize, signal: AbortSignal.timeout(deadlineMs) });
      // On the stream, since a stalled download never resumes this function.
      yield* rows.once('close', gate.leave);
    } catch (error) {
      rethrowOutage(error);
    } finally {
      if (!rows) gate.leave();
    }
  };
}
