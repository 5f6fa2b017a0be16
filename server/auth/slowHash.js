// Argon2id, the library's default. Each hash takes 19 MB and one of the four threads that also
// read files, so an office that signs in at once takes turns.
import * as argon2 from '@node-rs/argon2';
import pLimit from 'p-limit';

const inTurn = pLimit(2);

export const hash = secret => inTurn(() => argon2.hash(secret));

export const verify = (hashed, secret) => inTurn(() => argon2.verify(hashed, secret));
