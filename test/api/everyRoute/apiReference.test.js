import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { API_REFERENCE_FILE, apiReference } from '../../../dev/apiReference.js';

test('docs/openapi.json describes the routes as they are', () => {
  assert.ok(readFileSync(API_REFERENCE_FILE, 'utf8') === apiReference(), 'Run `npm run openapi`.');
});
