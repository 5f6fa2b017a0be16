import { readdirSync } from 'node:fs';
import { describe } from 'node:test';

/**
 * Runs the test files beside a module in one process, each as a suite with its own hooks. Loading
 * and warming up the server's code takes longer than most files' tests, so a subject pays it once.
 */
export function runTestsBeside(moduleUrl) {
  const files = readdirSync(new URL('.', moduleUrl)).filter(name => name.endsWith('.test.js'));
  for (const file of files) describe(file, () => import(new URL(file, moduleUrl)));
}
