import { CODE_DIGITS } from '@awaybook/rules/twoFactor';
import { TOTP } from 'otpauth';

const CODE_SHAPE = new RegExp(`^\\d{${CODE_DIGITS}}$`);

export function newAuthenticator(email) {
  const totp = new TOTP({ issuer: 'Awaybook', label: email });
  return { setupKey: totp.secret.base32, qrPayload: totp.toString() };
}

/** The step of a right and unused code, or null. The phone's clock may be one step out. */
export function stepOfCode({ vault, now, log }, { sealedKey, lastStep }, code) {
  const secret = vault.open(sealedKey);
  if (!secret) log.warn('an authenticator key was sealed under another SECRET_KEY');
  if (!secret || !CODE_SHAPE.test(code)) return null;
  const totp = new TOTP({ secret });
  const timestamp = now.getTime();
  const drift = totp.validate({ token: code, timestamp, window: 1 });
  if (drift === null) return null;
  const step = totp.counter({ timestamp }) + drift;
  return step > lastStep ? step : null;
}
