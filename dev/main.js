// The development entry: the real server, with stand-ins for mail and support, Vite for the web
// app, and a sample organization.
import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { createServer as createVite } from 'vite';
import { createPool } from '../server/db/pool.js';
import { sql } from '../server/db/sql.js';
import { createLog } from '../server/log.js';
import { startService } from '../server/service.js';
import { developmentUrl } from './database.js';
import { createMailbox } from './mailbox.js';
import { mailPage } from './mailPage.js';
import { SAMPLE_PASSWORD, SAMPLE_PEOPLE } from './sample/people.js';
import { seedSample } from './sample/seed.js';
import { settableClock } from './settableClock.js';
import { supportPage } from './supportPage.js';

const port = Number(process.env.PORT || 3000);
const url = `http://localhost:${port}`;

const server = createServer();
const vite = await createVite({
  configFile: 'vite.config.mjs',
  // The default loader writes a temporary file, which `node --watch` would take for a change.
  configLoader: 'native',
  logLevel: 'warn',
  server: { middlewareMode: true, hmr: { server } },
});

// Vite's reload needs an inline script, which the production policy forbids.
function allowInlineScripts(_req, res, next) {
  res.removeHeader('Content-Security-Policy');
  next();
}

const log = createLog({ level: 'warn' });
const clock = settableClock();
const mailbox = createMailbox();
once(server, 'error').then(([error]) => {
  console.error(`${error.message}\nStop what uses that port, or set PORT to another.`);
  process.exit(1);
});

const { services } = await startService({
  settings: {
    databaseUrl: developmentUrl,
    publicUrl: url,
    host: '127.0.0.1',
    port,
    mailFrom: 'Awaybook <awaybook@example.com>',
    secretKey: 'a key for development, and for nothing else',
    supportUrl: `${url}/dev/support`,
    trustProxy: 0,
  },
  pool: createPool(developmentUrl, log),
  mailer: mailbox,
  clock,
  log,
  server,
  webApp: express
    .Router()
    .get('/dev/mail', mailPage(mailbox))
    .get('/dev/support', supportPage)
    .use(allowInlineScripts, vite.middlewares),
});

if (!(await services.db.one(sql`select from users limit 1`))) {
  console.log('Making the sample organization…');
  await seedSample(`http://127.0.0.1:${port}`, clock);
}

const logins = Object.values(SAMPLE_PEOPLE).filter(person => person.shownAs);
console.log(`
Awaybook is running at ${url}
Mail that it sends:    ${url}/dev/mail

Sample logins, all with the password "${SAMPLE_PASSWORD}":
${logins.map(({ email, shownAs }) => `  ${email.padEnd(22)} ${shownAs}`).join('\n')}
`);
