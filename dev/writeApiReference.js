import { writeFileSync } from 'node:fs';
import { API_REFERENCE_FILE, apiReference } from './apiReference.js';

writeFileSync(API_REFERENCE_FILE, apiReference());
