/** Sends one queued e-mail. Throwing leaves it in the queue, to be tried again later. */
export async function deliverMail({ vault, settings, log }, mailer, { sealed }) {
  const message = vault.open(sealed);
  if (!message) throw new Error('This e-mail was queued under another SECRET_KEY.');
  const { to, subject, text } = JSON.parse(message);
  try {
    await mailer.sendMail({ from: settings.mailFrom, to, subject, text });
  } catch (err) {
    const refusedForGood = err.command === 'RCPT TO' && [550, 551, 553].includes(err.responseCode);
    if (!refusedForGood) throw err;
    log.warn({ err }, 'the mail server refused a recipient');
  }
}
