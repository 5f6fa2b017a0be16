// Run by startRealServer as a process of its own, since the server's modules can't load in Jest.
import { startTestServer } from '../../support/server.js';

const server = await startTestServer(JSON.parse(process.argv[2]));
process.once('disconnect', () => server.stop());
process.send(server.url);
