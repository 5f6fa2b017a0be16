import { Logger, run } from 'graphile-worker';
import { deliverMail } from '../mail/deliver.js';
import { doChores } from './chores.js';

/** Runs queued e-mails and the hourly chores. Of several processes, one takes each job. */
export function startWorker(services, mailer) {
  const { pool, log } = services;
  return run({
    pgPool: pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => log[level === 'error' ? 'warn' : 'debug'](message),
    ),
    crontab: '5 * * * * doChores ?max=3',
    taskList: {
      sendMail: payload => deliverMail(services, mailer, payload),
      doChores: () => doChores(services),
    },
  });
}
