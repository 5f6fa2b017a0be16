import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import nodemailer from 'nodemailer';
import { systemClock } from './clock.js';
import { createPool } from './db/pool.js';
import { builtWebApp } from './http/builtWebApp.js';
import { createLog } from './log.js';
import { startService } from './service.js';
import { readSettings, SettingsError } from './settings.js';

const WEB_ROOT = fileURLToPath(new URL('../dist', import.meta.url));

async function main() {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = readSettings(process.env);
  const log = createLog();
  const built = existsSync(WEB_ROOT);
  if (!built) log.warn('Serving the API alone. Run `npm run build` and restart for the web app.');

  const pool = createPool(settings.databaseUrl, log);
  const service = await startService({
    settings,
    pool,
    log,
    clock: systemClock,
    mailer: nodemailer.createTransport(settings.smtpUrl),
    webApp: built ? builtWebApp(WEB_ROOT) : [],
  });
  log.info(`Awaybook is listening on http://${settings.host}:${settings.port}`);

  await new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await service.stop();
  await pool.end();
  log.info('Awaybook has stopped');
}

main().catch(error => {
  const cause = error.message || error.code;
  console.error(error instanceof SettingsError ? cause : `Awaybook could not start: ${cause}`);
  process.exit(1);
});
