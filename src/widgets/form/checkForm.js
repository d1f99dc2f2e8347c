import { typeOfField } from './fieldTypes.js';

const isBlank = value => value === null || value === undefined || value === '';

/** Whether two values of a field differ. Every kind of blank is the same. */
export const differs = (one, other) => (one ?? '') !== (other ?? '');

/** The values as they are saved: text trimmed, phones in E.164, anything never set as null. */
export const cleanValues = (fields, values) => {
  const cleaned = fields.map(field => {
    const { clean = value => value ?? null } = typeOfField(field);
    return [field.name, clean(values[field.name])];
  });
  return { ...values, ...Object.fromEntries(cleaned) };
};

const fieldProblem = (field, entered, cleaned, t) => {
  const value = cleaned[field.name];
  const problem = typeOfField(field).problem?.(entered[field.name], t);
  if (problem) return problem;
  if (isBlank(value)) return field.required ? t('problem.required') : undefined;
  return field.validate?.(value, cleaned);
};

/** Each field's own fault, by name. `refusals` are those of number fields that hold unreadable text. */
export const findFieldProblems = ({ fields, values, cleaned, refusals, t }) =>
  Object.fromEntries(
    fields
      .map(field => {
        const refusal = values[field.name] === null && refusals[field.name];
        return [field.name, refusal || fieldProblem(field, values, cleaned, t)];
      })
      .filter(([, problem]) => problem)
  );

const describeIssue = ({ code, origin, minimum, maximum, inclusive, params }, t) => {
  if (params?.reason === 'required' || (origin === 'string' && minimum === 1))
    return t('problem.required');
  if (params?.reason) return t([`errors:reasons.${params.reason}`, 'problem.invalid']);
  const isText = origin === 'string';
  if (code === 'too_big') {
    return isText ? t('problem.tooLong', { maximum }) : t('numberProblem.tooLarge');
  }
  if (code !== 'too_small') return t('problem.invalid');
  if (isText) return t('problem.tooShort', { minimum });
  const isAboveZero = minimum === 1 || (minimum === 0 && !inclusive);
  return isAboveZero ? t('numberProblem.zero') : t('problem.invalid');
};

/** What a request's zod schema finds wrong in the form's own fields, by name. */
export const findSchemaProblems = ({ fields, schema, body, t }) => {
  // Compiling a schema to check one form would cost a phone more than it saves.
  const issues = schema.safeParse(body, { jitless: true }).error?.issues ?? [];
  return Object.fromEntries(
    issues
      .filter(({ path }) => fields.some(field => field.name === path[0]))
      .map(issue => [issue.path[0], describeIssue(issue, t)])
  );
};
