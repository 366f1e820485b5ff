/** A fault of a whole file. The app translates `errors.<details.reason>`. */
export class SpreadsheetError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.details = { ...details, reason };
  }
}
