import { finished, PassThrough } from 'node:stream';
import pLimit from 'p-limit';
import QueryStream from 'pg-query-stream';
import { rethrowOutage } from './database.js';

/** Waits for one of a limit's places, and gives the function that frees it. */
const takePlace = limit => new Promise(admit => limit(() => new Promise(admit)));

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
  const limit = pLimit(atOnce);
  return async function* readRows(pool, query, batchSize) {
    const leave = await takePlace(limit);
    let rows;
    try {
      const client = await pool.connect();
      rows = openCursor(client, query, { batchSize, signal: AbortSignal.timeout(deadlineMs) });
      // On the stream, since a stalled download never resumes this function.
      yield* rows.once('close', leave);
    } catch (error) {
      rethrowOutage(error);
    } finally {
      if (!rows) leave();
    }
  };
}
