import fc from 'fast-check';
import { KINDS } from './everything';
import type { Schema } from './operations';

/** Stands for the id of a real thing, which is looked up when the request is sent. */
export class RealId {
  constructor(readonly kind: string) {}
}

// prettier-ignore
const TEXTS = [
  '', ' ', '\n', '\0', 'a\0b', '\ud800', 'a\udc00', '\u200b', '\u202e', '\u0301\u0301', '\ufeff', '\uffff', 'İß', 'ﷺ', '👩‍👩‍👧', '👍', '搜索',
  "'", '\\', "a' & !b:* | (", '%_', '\\u0000', '{"a","b"}', '$1', '{{name}}', '../..', '.', '/', 'a/../b', '__proto__', 'constructor',
  'null', '@Scout hello', '@', '[a](b', '```', '---\nname: [', 'SKILL.md', 'MEMORY.md', 'general', 'greet', 'review-code', '{}', '[]',
];
const NUMBERS = [0, 1, 2, -1, 1.5, 2 ** 31 - 2, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53 - 1, 1e308];
const DAYS = [
  '0000-01-01',
  '0001-01-01',
  '0099-12-31',
  '1969-12-31',
  '2027-02-29',
  '2028-02-29',
  '2027-13-01',
  '9999-12-31',
];
const TIMES = ['T00:00:00Z', 'T23:59:59.9999999Z', 'T23:59:60Z', 'T24:00:00Z', 'T00:00Z', 'T12:00:00+14:00'];

const mostly = <T>(usual: fc.Arbitrary<T>, rare: fc.Arbitrary<T>, weight = 6) =>
  fc.oneof({ arbitrary: usual, weight }, { arbitrary: rare, weight: 1 });

/** A value in one case out of `cases`. */
export const rarely = <T>(value: fc.Arbitrary<T>, cases: number) =>
  mostly<T | undefined>(fc.constant(undefined), value, cases - 1);

const anyId = fc.oneof(
  { arbitrary: fc.constantFrom(...KINDS).map((kind) => new RealId(kind)), weight: 3 },
  fc.constantFrom('00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'),
);

function textOf(most = 300): fc.Arbitrary<string> {
  const piece = fc.constantFrom(...TEXTS);
  const filling = piece.map((unit) => [...unit.repeat(most)].slice(0, most).join(''));
  const joined = fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join(' '));
  return fc.oneof(piece, joined, filling, fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z]{2,9}$/));
}

export const anything: fc.Arbitrary<unknown> = fc.oneof(
  textOf(),
  fc.constantFrom(...NUMBERS),
  anyId,
  fc.jsonValue({ maxDepth: 2 }),
);

/** The kind of thing that a field names, where its name does not say. */
const FIELD_KINDS: Record<string, string> = {
  assigneeId: 'agents',
  parentId: 'messages',
  quotedId: 'messages',
  around: 'messages',
  mentionHints: 'members',
};

/** Values at the edges of a schema. Most of them pass it. */
function edgeOf(schema: Schema, field: string): fc.Arbitrary<unknown> {
  const variants = schema.oneOf ?? schema.anyOf;
  if (variants) return fc.oneof(...variants.map((variant) => edgeOf(variant, field)));
  if (schema.const ?? schema.enum) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.properties) return fc.record(valuesOf(schema), { requiredKeys: schema.required ?? [] });
  if (schema.items) return fc.array(edgeOf(schema.items, field), { maxLength: 3 });
  if (schema.format === 'uuid') {
    const kind = FIELD_KINDS[field] ?? KINDS.find((each) => field.toLowerCase().includes(each.slice(0, -1)));
    return kind ? mostly<unknown>(fc.constant(new RealId(kind)), anyId, 2) : anyId;
  }
  if (schema.format === 'date') return fc.constantFrom(...DAYS);
  if (schema.format === 'date-time')
    return fc.tuple(fc.constantFrom(...DAYS), fc.constantFrom(...TIMES)).map((parts) => parts.join(''));
  if (schema.type === 'null') return fc.constant(null);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'integer' || schema.type === 'number')
    return fc.constantFrom(...NUMBERS, 1, 1, schema.maximum ?? 2);
  return textOf(schema.maxLength);
}

const valuesOf = ({ properties = {} }: Schema) =>
  Object.fromEntries(Object.entries(properties).map(([field, schema]) => [field, edgeOf(schema, field)]));

/** Changes to a few fields of a valid sample. `undefined` leaves a field out. */
export function changesTo(schema: Schema): fc.Arbitrary<Record<string, unknown>> {
  const variants = schema.oneOf ?? schema.anyOf;
  if (variants) return fc.oneof(...variants.map(changesTo));
  const changes = Object.entries(valuesOf(schema)).map(([field, edge]) =>
    fc.tuple(fc.constant(field), mostly(edge, fc.option(anything, { nil: undefined }))),
  );
  if (changes.length === 0) return fc.constant({});
  return fc.array(fc.oneof(...changes), { minLength: 1, maxLength: 3 }).map(Object.fromEntries);
}

const part = (disposition: string, content: string) =>
  `--x\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
const FILE_PART = part('name="file"; filename="a.txt"', 'Hello');
const JSONS = [
  '{',
  '{"a":',
  'null',
  '[]',
  '7',
  '"a"',
  '\ufeff{}',
  '{"__proto__":{}}',
  '{"a":1e999}',
  '['.repeat(5e4) + ']'.repeat(5e4),
];
const TYPES = [
  'text/plain',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'application/json; charset=utf-16',
  ';',
];

const parts = fc.constantFrom(
  FILE_PART,
  FILE_PART.slice(0, 30),
  part('name="file"', 'no file'),
  part('name="other"; filename="a"', ''),
  part('name="file"; filename*=utf-8\'\'%00%ff', 'a'),
  part('name="__proto__"', '{}'),
  part('name="fileName"', '\0'.repeat(5000)),
  part('name="channelId"\r\nContent-Type: application/json', '{'),
  '--x\r\n\r\n\r\n',
  '--x--\r\n',
);

export const malformedBody = fc.oneof(
  fc.record({ type: fc.constant('application/json'), content: fc.constantFrom(...JSONS) }),
  fc.record({ type: fc.constantFrom(...TYPES), content: fc.constantFrom('{}', 'a=%ff', FILE_PART) }),
  fc.record({
    type: fc.constant('multipart/form-data; boundary=x'),
    content: fc.array(parts, { maxLength: 4 }).map((chosen) => chosen.join('')),
  }),
);

/** Cuts a file short, flips a byte of it, and gives it a name that may mislead. */
export const damageToFile = fc
  .record({
    kept: fc.constantFrom(0, 0.2, 0.6, 0.9, 1, 1),
    flipped: fc.nat(300),
    name: fc.oneof(textOf(), fc.constantFrom('a.zip', 'a.pdf', 'a.docx', 'a.heic', 'a.png', 'SKILL.md')),
  })
  .map(({ kept, flipped, name }) => async (file: File) => {
    const bytes = new Uint8Array(await file.slice(0, Math.floor(file.size * kept)).arrayBuffer());
    return new File([bytes.map((byte, index) => (index === flipped ? ~byte : byte))], name);
  });
