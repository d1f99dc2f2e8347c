import fc from 'fast-check';
import { oddText, oddValue } from './oddValues.js';

const mostly = (usual, rare) => fc.oneof({ weight: 6, arbitrary: usual }, rare);

const numbers = ({ minimum = 0, maximum = 1e13 }, name, known) => {
  const usual = [1, 2, 3, 12_500, 100_000];
  return mostly(
    fc.constantFrom(...(known[name] ?? usual.filter(each => each <= maximum))),
    fc.constantFrom(minimum, maximum, 0.5)
  );
};

const strings = ({ format }, name, known) => {
  if (known[name]) return mostly(fc.constantFrom(...known[name]), fc.constantFrom(...known.any));
  if (format === 'uuid') return fc.noBias(fc.uuid());
  if (format === 'date') return fc.constantFrom('1900-01-01', '2027-01-31', '2999-12-31');
  if (format === 'date-time')
    return fc.constantFrom('1900-01-01T00:00:00Z', '2027-03-09T19:01:00Z', '2999-12-31T23:59:59Z');
  return mostly(fc.constantFrom('S1', 'Kettle', '901234567', '4780000123454'), oddText);
};

/**
 * Values that fit a JSON schema, so that they pass validation and reach the rules behind it.
 * `known` has the shop's real ids and figures, by the name of the field that takes them.
 */
export const fromSchema = (schema, known, name) => {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(choice => fromSchema(choice, known, name)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (!schema.type) return oddValue;
  const { type, properties = {}, required = [], items } = schema;
  const byType = {
    null: () => fc.constant(null),
    boolean: () => fc.boolean(),
    integer: () => numbers(schema, name, known),
    number: () => numbers(schema, name, known),
    string: () => strings(schema, name, known),
    array: () =>
      fc.array(fromSchema(items, known, name), { minLength: schema.minItems, maxLength: 2 }),
    object: () => {
      if (known[name]) return fc.constantFrom(...known[name]);
      const fields = Object.entries(properties).map(([key, each]) => {
        const value = fromSchema(each, known, key);
        return [key, required.includes(key) ? value : fc.oneof(value, fc.constant(undefined))];
      });
      return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
    },
  };
  return fc.oneof(...[type].flat().map(each => byType[each]()));
};
