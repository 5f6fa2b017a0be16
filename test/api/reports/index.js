import { runTestsBeside } from '../../support/folder.js';

runTestsBeside(import.meta.url);
