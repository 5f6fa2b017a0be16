import { noticeId, readNoticesSchema } from '@awaybook/rules/schemas/notices';
import * as z from 'zod/mini';
import { pageQuery } from '../db/paging.js';
import { route } from '../http/route.js';
import { countUnread, listNotices, markRead } from './inbox.js';

export const routes = [
  route('GET /notices', {
    summary: 'List your notices, newest first',
    query: z.object(pageQuery([noticeId()], 30)),
    handle: (ctx, { query }) => listNotices(ctx, query),
  }),
  route('GET /notices/unread', {
    summary: 'Count your unread notices',
    handle: countUnread,
  }),
  route('POST /notices/read', {
    summary: 'Mark your notices as read',
    body: readNoticesSchema,
    handle: (ctx, { body }) => markRead(ctx, body),
  }),
];
