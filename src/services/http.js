import axios from 'axios';

const TIMEOUT_MS = 20_000;

export const OFFLINE_ERROR = {
  status: 0,
  code: 'offline',
  message: 'Awaybook cannot be reached. Check your connection and try again.',
  offline: true,
};

function describeFailure({ response }) {
  const body = readBody(response);
  // An answer that is not Awaybook's own came from a proxy or a Wi-Fi sign-in page.
  if (!body?.error?.code || response.status === 503) return OFFLINE_ERROR;
  return {
    ...body.error,
    status: response.status,
    current: body.current,
    retryAfter: Number(response.headers['retry-after']) || undefined,
    offline: false,
  };
}

// A refusal is JSON even where the request asked for text.
function readBody(response) {
  try {
    return typeof response?.data === 'string' ? JSON.parse(response.data) : response?.data;
  } catch {
    return null;
  }
}

/**
 * The app's one axios client. A call never throws: it resolves with `{data}`, or with `{error}` as
 * `{status, code, message, fields, current, retryAfter, offline}`.
 */
export function createHttp({ serverUrl, credentials, httpAdapter }) {
  const client = axios.create({
    baseURL: `${serverUrl}/api`,
    headers: credentials.headers,
    adapter: httpAdapter,
    timeout: TIMEOUT_MS,
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  return config =>
    client(config).then(
      response => ({ data: response.data || null }),
      failure => ({ error: describeFailure(failure) }),
    );
}
