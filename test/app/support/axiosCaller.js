import { createHttp } from '../../../src/services/http';

/**
 * Calls an API through the app's own axios client. `caller.post(path, body)` gives the answer, or
 * throws the error as the app sees it. For get and delete the second argument is the query.
 */
export function axiosCaller({ serverUrl = '', httpAdapter }, { token, id, email, password } = {}) {
  const http = createHttp({ serverUrl, httpAdapter, credentials: {} });
  const send = (method, carrier) => async (url, values) => {
    const headers = { Authorization: token && `Bearer ${token}` };
    const { data, error } = await http({ method, url, headers, [carrier]: values });
    if (error) throw error;
    return data;
  };
  return {
    id,
    email,
    password,
    get: send('GET', 'params'),
    delete: send('DELETE', 'params'),
    post: send('POST', 'data'),
    put: send('PUT', 'data'),
  };
}
