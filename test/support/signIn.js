import { apiClient } from '../../dev/apiClient.js';

/** Signs in with a password, and gives the whole answer. */
export const trySignIn = (server, { email, password }) =>
  server.anonymous.try.post('/auth/sign-in', { email, password });

/** An API client for a further device of theirs. */
export const signInAgain = async (server, person) =>
  apiClient(server.url, (await trySignIn(server, person)).body.token);

/** Takes someone with two-factor as far as the question for a code. */
export async function beginSignIn(server, person) {
  const { challenge } = (await trySignIn(server, person)).body;
  return {
    enter: code => server.anonymous.try.post('/auth/2fa', { challenge, code }),
    askForMail: () => server.anonymous.try.post('/auth/2fa/email', { challenge }),
  };
}

const findInLastMail = async (server, { email }, pattern) =>
  (await server.mailTo(email)).findLast(({ text }) => pattern.test(text)).text.match(pattern)[0];

export const mailedCode = (server, person) => findInLastMail(server, person, /(?<=code is )\d{6}/);

export const mailedResetLink = (server, person) =>
  findInLastMail(server, person, /http\S+reset-password\S+/);
