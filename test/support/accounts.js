import { startSession } from '../../server/auth/sessions.js';
import { hash } from '../../server/auth/slowHash.js';
import { insertUser } from '../../server/auth/users.js';

const hashes = new Map();

/** Signs someone up as the server does, but hashes each password only once. Gives { token }. */
export async function addAccount(ctx, { name, email, password }) {
  if (!hashes.has(password)) hashes.set(password, hash(password));
  const user = await insertUser(ctx, { name, email, passwordHash: await hashes.get(password) });
  return startSession(ctx, user.id);
}
