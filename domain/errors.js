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

export const notFound = (type, details) => new RuleError('not_found', `No such ${type}`, details);

export const forbidden = (message, details) => new RuleError('forbidden', message, details);

/** A refusal, if there is one, now naming the line that it is about. */
export const onLine = (problem, line) => {
  if (problem instanceof RuleError) problem.details = { line, ...problem.details };
  return problem;
};
