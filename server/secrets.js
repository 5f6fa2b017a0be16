import {
  createCipheriv,
  createDecipheriv,
  hash,
  hkdfSync,
  randomBytes,
  randomInt,
} from 'node:crypto';

// Without 0, 1, I and O, which people misread.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const randomToken = () => randomBytes(32).toString('base64url');

/** A code that a person may have to type. */
export const randomCode = (length, alphabet = CODE_ALPHABET) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** A fast hash, safe only for long random values. */
export const digest = token => hash('sha256', token, 'buffer');

/** Encrypts what the database must give back but a copy of it must not reveal. */
export function createVault(secretKey) {
  const key = Buffer.from(hkdfSync('sha256', secretKey, '', 'awaybook vault', 32));
  return {
    seal(text) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, nonce);
      const encrypted = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
      return [nonce, encrypted, cipher.getAuthTag()]
        .map(part => part.toString('base64url'))
        .join('.');
    },
    /** Null for what was sealed under another SECRET_KEY. */
    open(sealed) {
      const [nonce, encrypted, tag] = sealed.split('.').map(part => Buffer.from(part, 'base64url'));
      const decipher = createDecipheriv('aes-256-gcm', key, nonce).setAuthTag(tag);
      try {
        return Buffer.concat([decipher.update(encrypted), decipher.final()]).toString('utf8');
      } catch {
        return null;
      }
    },
  };
}
