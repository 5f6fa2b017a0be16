// Run by startRealServer as a process of its own, since the server's modules can't load in Jest.
import { seedSample } from '../../../dev/sample/seed.js';
import { startTestServer } from '../../support/server.js';

const { sample, ...options } = JSON.parse(process.argv[2]);
const server = await startTestServer(options);
process.once('disconnect', () => server.stop());
if (sample) await seedSample(server.url, server.clock);
process.send(server.url);
