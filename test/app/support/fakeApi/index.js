import { notFound, notSignedIn } from '@awaybook/rules/errors/general';
import { Refusal } from '@awaybook/rules/errors/Refusal';
import { AxiosError } from 'axios';
import { createBakery } from './bakery';
import { entryRoutes } from './entries';
import { requestRoutes } from './requests';
import { signInRoutes } from './signIn';
import { weekRoutes } from './weeks';

const ROUTES = { ...signInRoutes, ...entryRoutes, ...weekRoutes, ...requestRoutes };

// A UUID or an ISO week.
const ID_IN_PATH = /[\da-f]{8}-[\da-f-]{27}|\d{4}-W\d\d/;

function answerTo(bakery, { method, url, params = {}, data, headers }) {
  const route = `${method.toUpperCase()} ${url.replace(ID_IN_PATH, ':id')}`;
  const token = headers.Authorization?.replace('Bearer ', '');
  const caller = bakery.sessions.get(token);
  try {
    if (!ROUTES[route]) throw notFound('address');
    if (!caller && route !== 'POST /auth/sign-in') throw notSignedIn();
    const input = { id: url.match(ID_IN_PATH)?.[0], query: params, body: JSON.parse(data ?? '{}') };
    const body = ROUTES[route]({ ...bakery, caller, token }, input);
    if (body === undefined) return { status: 204, data: '' };
    return { status: route === 'POST /requests' ? 201 : 200, data: JSON.stringify(body) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, data: JSON.stringify(error.toBody()) };
  }
}

/**
 * Sign-in, entries, weeks and requests, kept in memory and decided by rules/. Its `httpAdapter`
 * goes behind the app's axios client, and contract/ holds it to what the real server does.
 */
export function createFakeApi({ allowance = 20 } = {}) {
  const bakery = createBakery({ allowance });
  const [admin, ben] = bakery.members;
  const [annual, sick] = bakery.types.map(type => type.id);

  const fake = {
    admin,
    ben,
    types: { annual, sick },
    reachable: true,
    async httpAdapter(config) {
      if (!fake.reachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const response = { ...answerTo(bakery, config), headers: {}, config };
      if (config.validateStatus(response.status)) return response;
      throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
    },
  };
  return fake;
}
