// Run by startRealServer as a process of its own, since the server's modules can't load in Jest.
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
process.once('disconnect', () => server.stop());
process.send(server.url);
