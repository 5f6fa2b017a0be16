const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const forEachMethod = make =>
  Object.fromEntries(METHODS.map(method => [method, make(method.toUpperCase())]));

/**
 * Calls the API as the holder of a token. `client.post(path, body)` gives the answer's body and
 * throws on a refusal; `client.try.post(path, body)` gives { status, body, headers }. For get and
 * delete the second argument is the query, and a Buffer is sent as a file.
 */
export function apiClient(serverUrl, token, extraHeaders = {}) {
  const attempt = method => async (path, data) => {
    const inQuery = method === 'GET' || method === 'DELETE';
    const isFile = Buffer.isBuffer(data);
    const query =
      inQuery && data && Object.entries(data).filter(([, value]) => value !== undefined);
    const response = await fetch(
      `${serverUrl}/api${path}${query ? `?${new URLSearchParams(query)}` : ''}`,
      {
        method,
        headers: {
          'content-type': isFile ? 'application/octet-stream' : 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
          ...extraHeaders,
        },
        ...(!inQuery && { body: isFile ? data : JSON.stringify(data) }),
      },
    );
    const { status, headers } = response;
    // Unlike response.text(), this keeps a byte-order mark.
    const text = Buffer.from(await response.arrayBuffer()).toString();
    return {
      status,
      headers,
      body: /json/.test(headers.get('content-type')) ? JSON.parse(text) : text,
    };
  };

  const insist = method => async (path, data) => {
    const { status, body } = await attempt(method)(path, data);
    if (status >= 300)
      throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };

  return { ...forEachMethod(insist), try: forEachMethod(attempt), token };
}
