/** A stand-in for nodemailer's transport that keeps what it is given: [{ from, to, subject, text }]. */
export function createMailbox() {
  const messages = [];
  return { messages, sendMail: async message => messages.push(message) };
}
