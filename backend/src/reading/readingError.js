/** A document that the reader refuses. `message` is shown to the user; `code` names the cause. */
export class ReadingError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "ReadingError";
    this.code = code;
  }
}
