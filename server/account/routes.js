import { route } from '../http/route.js';
import { describeCaller } from './me.js';

export const routes = [
  route('GET /me', {
    summary: 'Who is signed in, their organization and its date',
    caller: 'user',
    handle: describeCaller,
  }),
];
