import * as z from 'zod/mini';
import { wholeNumber } from './fields.js';

export const noticeId = () => wholeNumber(1, Number.MAX_SAFE_INTEGER, 'Choose a notice.');

export const readNoticesSchema = z.object({ throughId: z.optional(noticeId()) });
