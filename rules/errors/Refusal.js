/**
 * An answer of "no" whose message is fit to show. `fields` maps inputs to their own messages,
 * `beside` is sent next to `error` in the body, and `retryAfter` is in seconds.
 */
export class Refusal extends Error {
  constructor(status, code, message, { fields, beside, retryAfter } = {}) {
    super(message);
    Object.assign(this, { name: 'Refusal', status, code, fields, beside, retryAfter });
  }

  toBody() {
    const { code, message, fields, retryAfter } = this;
    return { error: { code, message, fields, retryAfter }, ...this.beside };
  }
}
