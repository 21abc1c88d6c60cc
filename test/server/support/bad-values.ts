import { MAX_TEXT_LENGTH } from '@wordwren/core';
import fc from 'fast-check';

/** So few that generated rows name each other. */
export const IDS = [
  '11111111-1111-4111-8111-111111111111',
  'AAAAAAAA-AAAA-4AAA-8AAA-AAAAAAAAAAAA',
  '00000000-0000-0000-0000-000000000000',
];

// prettier-ignore
const AWKWARD_TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u200b', '\u0301', '\u202eabc', '\uffff', '\r\n', '.', '😀',
  '%', '\\', "'; --", '$1', '{{level}}', '<a>&', '[[h@', '(?<', '__proto__', 'constructor', 'İß', 'ﷺ', '𠮷', 'ｶﾞ',
  'a'.repeat(MAX_TEXT_LENGTH + 1), '😀'.repeat(MAX_TEXT_LENGTH), `e${'\u0301'.repeat(400)}`,
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, 8.64e15 + 1, 1e308, 5e-324];
const WRONG_TYPES = [undefined, null, true, [], {}, [[]], ['es', 'en'], { length: 1e9 }];
const DATES = ['2027-03-10', '2027-03-09', '1900-01-01', '1969-12-31', '2028-02-29', '9999-12-31'];
const BAD_DATES = ['0000-01-01', '2027-02-30', '+275760-09-13'];

const toMoment = (date) => `${date}T23:59:59.999Z`;

const junk = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXTS, ...AWKWARD_NUMBERS, ...WRONG_TYPES),
  fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }),
);

function mostly(usual, rare, odds: number) {
  return fc.oneof({ arbitrary: usual, weight: odds }, { arbitrary: rare, weight: 1 });
}

function numberEdges({ minimum = 0, maximum = minimum + 3 }) {
  const inside = AWKWARD_NUMBERS.filter((n) => Number.isInteger(n) && n > minimum && n < maximum);
  return {
    valid: [minimum, minimum + 1, maximum, ...inside],
    doubtful: [minimum - 1, maximum + 1],
  };
}

/** The values at the rim of what a field takes, and those just beyond it. */
function edgesOf(schema, sample) {
  if ('const' in schema) return { valid: [schema.const], doubtful: AWKWARD_TEXTS };
  if (schema.enum) return { valid: schema.enum, doubtful: AWKWARD_TEXTS };
  if (schema.type === 'null') return { valid: [null], doubtful: ['null'] };
  if (schema.type === 'boolean') return { valid: [true, false], doubtful: ['true', 1] };
  if (['integer', 'number'].includes(schema.type)) return numberEdges(schema);
  if (schema.format === 'uuid') return { valid: IDS, doubtful: [`${IDS[0]}\0`, IDS[0].slice(1)] };
  if (schema.format === 'date') return { valid: DATES, doubtful: BAD_DATES };
  if (schema.format === 'date-time')
    return { valid: DATES.map(toMoment), doubtful: BAD_DATES.map(toMoment) };
  const text = sample ?? 'hola';
  return { valid: [text], doubtful: AWKWARD_TEXTS.flatMap((odd) => [odd, `${text}${odd}`]) };
}

/** Values close to a JSON Schema and its sample. For each field, `odds` to one that it is valid. */
export function nearValid(schema, sample, odds: number) {
  const options = schema.oneOf ?? schema.anyOf;
  if (options) return fc.oneof(...options.map((option) => nearValid(option, sample, odds)));
  if (schema.type === 'array') {
    const { minItems: minLength, maxItems: maxLength } = schema;
    return fc.array(nearValid(schema.items, sample?.[0], odds), { minLength, maxLength });
  }
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties).map(([name, field]) => [
      name,
      mostly(nearValid(field, sample?.[name], odds), junk, 4 * odds),
    ]);
    return fc.record({ ...Object.fromEntries(fields), unknownField: junk });
  }
  const { valid, doubtful } = edgesOf(schema, sample);
  const isFreeText = schema.type === 'string' && valid.length === 1 && !('const' in schema);
  return mostly(fc.constantFrom(...valid), fc.constantFrom(...doubtful), isFreeText ? 2 : odds);
}

/** The file whole, cut short or overwritten in its header, or bytes that are no file. */
export function damaged(file: Buffer) {
  const overwritten = fc
    .tuple(fc.nat(60), fc.nat(255))
    .map(([start, byte]) => Buffer.from(file).fill(byte, start, start + 4));
  return fc.oneof(
    fc.constant(file),
    fc.nat(file.length).map((length) => file.subarray(0, length)),
    overwritten,
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  );
}
