import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitFor } from './waitFor.js';

/** A real SMTP server on loopback. */
export async function startSmtpListener(port = 0) {
  const received = [];
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      received.push(await simpleParser(stream));
      done();
    },
  });
  await once(listener.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.server.address().port}`,
    /** Waits for a first message to the address, then gives all that have come. */
    async mailTo(address) {
      const isTheirs = message => message.to.text === address;
      await waitFor(() => received.some(isTheirs));
      return received.filter(isTheirs);
    },
    stop: () => new Promise(resolve => listener.close(resolve)),
  };
}
