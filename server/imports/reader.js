// A large file takes seconds and a lot of memory to read, so a short-lived process reads it. The
// server goes on answering meanwhile, and a file that is too much ends only that process.
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { serialize } from 'node:v8';
import { tooMuchToRead } from '@awaybook/rules/errors/imports';
import { Refusal } from '@awaybook/rules/errors/Refusal';
import pLimit from 'p-limit';

const ENTRY = fileURLToPath(new URL('readerProcess.js', import.meta.url));
const MEMORY_CAPS = ['--max-old-space-size=320', '--max-semi-space-size=2'];
const OTHER_CAPS = { timeout: 30_000, maxBuffer: 20_000_000 };

async function runReader(job) {
  const run = promisify(execFile)(process.execPath, [...MEMORY_CAPS, ENTRY], OTHER_CAPS);
  // A process that ends early breaks the pipe, and how it ended says why.
  run.child.stdin.on('error', () => {}).end(serialize(job));
  const { stdout } = await run.catch(error => {
    const metCap = error.signal || error.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER';
    throw metCap ? tooMuchToRead() : error;
  });
  const { refusal, sheet } = JSON.parse(stdout);
  if (refusal) throw new Refusal(refusal.status, refusal.code, refusal.message);
  return sheet;
}

const inTurn = pLimit(1);

/** Reads one file at a time. readerProcess.js says what it takes and gives. */
export const readSpreadsheet = job => inTurn(runReader, job);
