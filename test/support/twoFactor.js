import { TOTP } from 'otpauth';
import { TEST_PASSWORD } from './people.js';

/** What an authenticator app shows at the server's time. */
export const authenticatorCode = (server, setupKey) =>
  new TOTP({ secret: setupKey }).generate({ timestamp: server.clock.now().getTime() });

export const letMinutesPass = (server, minutes) =>
  server.clock.set(server.clock.now().getTime() + minutes * 60_000);

/** Gives the person with their `setupKey` and `backupCodes`. */
export async function setUpTwoFactor(server, person) {
  const setup = await person.post('/two-factor', { password: TEST_PASSWORD });
  await person.post('/two-factor/confirm', { code: authenticatorCode(server, setup.setupKey) });
  return { ...person, ...setup };
}

/** The same, and moves the clock on until a fresh code is due. */
export async function turnOnTwoFactor(server, person) {
  const protectedPerson = await setUpTwoFactor(server, person);
  letMinutesPass(server, 0.5);
  return protectedPerson;
}
