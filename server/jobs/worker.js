import { setTimeout as pause } from 'node:timers/promises';
import { Logger, parseCrontab, run } from 'graphile-worker';
import { deliverMail } from '../mail/deliver.js';
import { releaseAbandonedMail } from '../mail/queue.js';
import { doChores } from './chores.js';

const RESTART_MS = 5000;

const TIMETABLE = parseCrontab(
  ['5 * * * * doChores ?max=3', '* * * * * releaseAbandonedMail ?max=1'].join('\n'),
);

function runJobs(services, { mailer, timetable = TIMETABLE }) {
  const { pool, log } = services;
  return run({
    pgPool: pool,
    concurrency: 2,
    noHandleSignals: true,
    // Only batched outcomes are saved with retries. Otherwise a database outage ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(
      () => (level, message) => log[level === 'error' ? 'warn' : 'debug'](message),
    ),
    parsedCronItems: timetable,
    taskList: {
      sendMail: payload => deliverMail(services, mailer, payload),
      doChores: () => doChores(services),
      releaseAbandonedMail: () => releaseAbandonedMail(services),
    },
  });
}

/** Runs queued e-mails and the hourly chores. Of several processes, one takes each job. */
export async function startWorker(services, options) {
  let stopped = false;
  let runner = await runJobs(services, options);

  // A runner gives up during a long outage.
  async function keepRunning() {
    while (!stopped) {
      try {
        runner ??= await runJobs(services, options);
        await (stopped ? runner.stop() : runner.promise);
      } catch (err) {
        services.log.warn({ err }, 'the job worker is down');
      }
      runner = undefined;
      await pause(RESTART_MS, undefined, { ref: false });
    }
  }
  keepRunning();

  return {
    async stop() {
      stopped = true;
      await runner?.stop();
    },
  };
}
