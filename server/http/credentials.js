// The phone sends its token in a header. A browser keeps it in a cookie that scripts cannot read.
import { notAllowed, notSignedIn } from '@awaybook/rules/errors/general';
import { parseCookie } from 'cookie';

const COOKIE = 'awaybook_session';
// The longest that browsers allow. The server decides when a sign-in expires.
const COOKIE_MS = 400 * 86_400_000;

export const isFromWebApp = req => req.headers['x-client'] === 'web';

export function credentialsOf({ headers }) {
  const bearer = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  const token = bearer ?? parseCookie(headers.cookie ?? '')[COOKIE];
  return { token, fromCookie: Boolean(token) && !bearer };
}

/** Another site can make a browser send the cookie, but cannot add the header. */
export function tokenOf(req) {
  const { token, fromCookie } = credentialsOf(req);
  if (fromCookie && req.method !== 'GET' && !isFromWebApp(req)) {
    throw notAllowed('This did not come from the Awaybook app.');
  }
  return token;
}

/** Tabs share one cookie, so an old tab names its account rather than act as the next person. */
export function assertExpectedAccount({ headers }, { user }) {
  if (user && headers['x-account'] && headers['x-account'] !== user.id) throw notSignedIn();
}

const cookieOptions = ({ publicUrl }) => ({
  httpOnly: true,
  sameSite: 'strict',
  secure: publicUrl.startsWith('https:'),
});

export const setSessionCookie = (res, settings, token) =>
  res.cookie(COOKIE, token, { ...cookieOptions(settings), maxAge: COOKIE_MS });

export const clearSessionCookie = (res, settings) =>
  res.clearCookie(COOKIE, cookieOptions(settings));
