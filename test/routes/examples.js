// One working call for every route, which the permission table, the bad-input tests, the privacy
// test and the benchmark all start from. An example is [who may make it, prepare], and `prepare`
// takes the stage and gives { data, as, …the path's parameters }.
import { routes } from '../../server/routes.js';
import { accountExamples } from './accountExamples.js';
import { hoursExamples } from './hoursExamples.js';
import { leaveExamples } from './leaveExamples.js';
import { overviewExamples } from './overviewExamples.js';
import { settingsExamples } from './settingsExamples.js';

const table = {
  ...accountExamples,
  ...settingsExamples,
  ...leaveExamples,
  ...hoursExamples,
  ...overviewExamples,
};

export const fieldsOf = schema => Object.keys((schema?.def.in ?? schema)?.shape ?? {});

export const examples = routes.map(route => {
  const name = `${route.method} ${route.path}`;
  if (!table[name]) throw new Error(`${name} has no example in test/routes.`);
  const [allowed, prepare = () => ({})] = table[name];
  function send(client, call, { dryRun } = {}) {
    const path = route.path.replace(/:(\w+)/g, (_match, key) => encodeURIComponent(call[key]));
    const query = dryRun && route.dryRun ? '?dryRun=true' : '';
    return client.try[route.method.toLowerCase()](path + query, call.data);
  }
  const fields = fieldsOf(route.body ?? route.query);
  return { name, route, fields, allowed, prepare, send };
});
