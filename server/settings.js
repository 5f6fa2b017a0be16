import * as z from 'zod/mini';

const address = (protocol, example) => z.url({ protocol, error: `an address such as ${example}` });
const text = (minLength, wanted) => z.string(wanted).check(z.minLength(minLength, wanted));

const environment = z.object({
  DATABASE_URL: text(1, 'an address such as postgres://user:password@host/awaybook'),
  PUBLIC_URL: address(/^https?$/, 'https://awaybook.example.com'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: text(3, 'a sender such as "Awaybook <awaybook@example.com>"'),
  SECRET_KEY: text(32, '32 or more random characters'),
  PORT: z._default(z.string().check(z.regex(/^\d{1,5}$/, 'a port number')), '3000'),
  HOST: z._default(z.string(), '127.0.0.1'),
  SUPPORT_URL: z.optional(address(/^https?$/, 'https://help.example.com')),
  TRUST_PROXY: z._default(z.string(), '0'),
});

/**
 * Express reads a number as a count of proxies, and text as their addresses. Its own `true` would
 * let any caller name their address, so here that means one proxy.
 */
function proxiesToTrust(given) {
  if (given === 'true' || given === 'false') return Number(given === 'true');
  return /^\d+$/.test(given) ? Number(given) : given;
}

export class SettingsError extends Error {}

/** Reads the settings from environment variables, naming every one that is missing or wrong. */
export function readSettings(variables) {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const { data: env, error } = environment.safeParse(given);
  if (error) {
    throw new SettingsError(
      error.issues.map(({ path, message }) => `Set ${path[0]} to ${message}.`).join('\n'),
    );
  }
  return {
    databaseUrl: env.DATABASE_URL,
    publicUrl: new URL(env.PUBLIC_URL).origin,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    secretKey: env.SECRET_KEY,
    port: Number(env.PORT),
    host: env.HOST,
    supportUrl: env.SUPPORT_URL ?? null,
    trustProxy: proxiesToTrust(env.TRUST_PROXY),
  };
}
