/** A refusal that the user can act on. `code` is one of the API's error codes. */
export class RuleError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
    this.details = details;
  }
}

/** Input that is wrong whatever the shop's data. */
export const invalidField = (field, message, details = {}) =>
  new RuleError('invalid', `${field}: ${message}`, { field, ...details });
