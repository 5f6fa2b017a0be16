import pino from 'pino';

// Only named parts are logged: headers carry tokens, queries carry codes, and the details of a
// database error quote the row.
export const serializers = {
  req: ({ method, url }) => ({ method, path: url.split('?')[0] }),
  res: ({ statusCode }) => ({ statusCode }),
  err: ({ message, code, stack }) => ({ message, code, stack }),
};

export const createLog = ({ level = 'info', destination } = {}) =>
  pino({ level, serializers }, destination);
