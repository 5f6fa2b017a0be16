// The OpenAPI description, made from the routes and the schemas that the server validates with.
import * as z from 'zod/mini';
import { dryRunQuery } from '../server/http/input.js';
import { routes } from '../server/routes.js';

const CALLERS = {
  anyone: 'Open to anyone.',
  user: 'For anyone signed in.',
  member: 'For members of an organization.',
  approver: 'For approvers and admins.',
  admin: 'For admins.',
};

const refusal = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.optional(z.record(z.string(), z.string())),
    retryAfter: z.optional(z.number()),
  }),
});

function toJsonSchema(schema) {
  const { $schema, ...described } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return described;
}

const asJson = schema => ({ 'application/json': { schema: toJsonSchema(schema) } });

function parametersOf(schema, place) {
  if (!schema) return [];
  const { properties, required = [] } = toJsonSchema(schema);
  return Object.entries(properties).map(([name, described]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: described,
  }));
}

const operationOf = ({ path, summary, caller, params, query, body, uploadBytes, dryRun }) => ({
  summary,
  description: CALLERS[caller],
  tags: [path.split(/[/.]/)[1]],
  ...(caller === 'anyone' && { security: [] }),
  parameters: [
    ...parametersOf(params, 'path'),
    ...parametersOf(query, 'query'),
    ...parametersOf(dryRun && dryRunQuery, 'query'),
  ],
  ...(body && { requestBody: { content: asJson(body) } }),
  ...(uploadBytes && { requestBody: { content: { 'application/octet-stream': {} } } }),
  responses: {
    '2XX': { description: 'Done' },
    default: { $ref: '#/components/responses/refusal' },
  },
});

export const API_REFERENCE_FILE = new URL('../docs/openapi.json', import.meta.url);

export function apiReference() {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  const reference = {
    openapi: '3.1.0',
    info: { title: 'Awaybook API', version: '1.0.0' },
    servers: [{ url: '/api' }],
    security: [{ bearer: [] }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        refusal: { description: 'A refusal, with a message fit to show', content: asJson(refusal) },
      },
    },
  };
  return `${JSON.stringify(reference, null, 1)}\n`;
}
