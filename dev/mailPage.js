const describe = ({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}\n`;

/** Shows the stand-in mailbox, newest first. */
export const mailPage = mailbox => (_req, res) =>
  res.type('text').send(
    mailbox.messages
      .toReversed()
      .map(describe)
      .join(`\n${'─'.repeat(72)}\n\n`) || 'No mail yet.',
  );
