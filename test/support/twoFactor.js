import { TOTP } from 'otpauth';

/** What an authenticator app shows at the server's time. */
export const authenticatorCode = (server, setupKey) =>
  new TOTP({ secret: setupKey }).generate({ timestamp: server.clock.now().getTime() });

export const letMinutesPass = (server, minutes) =>
  server.clock.set(server.clock.now().getTime() + minutes * 60_000);

/** Gives the person with their `setupKey` and `backupCodes`, once a fresh code is due. */
export async function turnOnTwoFactor(server, person) {
  const setup = await person.post('/two-factor', { password: person.password });
  await person.post('/two-factor/confirm', { code: authenticatorCode(server, setup.setupKey) });
  letMinutesPass(server, 0.5);
  return { ...person, ...setup };
}
