import { sql } from '../db/sql.js';

/**
 * Queues plain-text e-mails, [{ to, subject, text }], in the caller's transaction. They wait
 * encrypted, since some hold a code or a link that opens an account. Urgent ones jump the queue.
 */
export async function queueMail({ db, vault }, messages, { urgent = false } = {}) {
  if (messages.length === 0) return;
  const sealed = messages.map(message => vault.seal(JSON.stringify(message)));
  await db.run(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_record(null::graphile_worker.job_spec, json_build_object(
        'identifier', 'sendMail', 'priority', ${urgent ? -1 : 0}::int,
        'payload', json_build_object('sealed', sealed)))
      from unnest(${sealed}::text[]) as sealed))`);
}

/** The full address of one of the app's screens. It never depends on a request's Host header. */
export const linkTo = ({ settings }, path) => settings.publicUrl + path;

/** A process that dies while sending leaves its e-mail locked, by default for four hours. */
export async function releaseAbandonedMail({ db }) {
  await db.run(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where task_identifier = 'sendMail' and locked_at < now() - interval '3 minutes'))`);
}
