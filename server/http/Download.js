/** An answer that is a file. `content` is a string, or an async iterable of them. */
export class Download {
  constructor({ name, content }) {
    Object.assign(this, { name, content });
  }
}
