import * as z from 'zod';
import { limits } from './limits';
import { countCodePoints } from './text';

export const Id = z.uuid().toLowerCase();
export const Timestamp = z.iso.datetime();
/** A calendar day, the same in every time zone. PostgreSQL has no year 0. */
export const Day = z.iso.date().regex(/^(?!0000)/);
export const Count = z.int32().nonnegative();
export const Nothing = z.object({});

// Neither a NUL nor half a surrogate pair can be stored in PostgreSQL.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

function withLength(schema: z.ZodString, min: number, max: number): z.ZodString {
  return schema
    .check(({ value: input, issues }) => {
      if (UNSTORABLE.test(input)) {
        issues.push({ code: 'custom', input, message: 'Holds a NUL or a broken character' });
      } else if (countCodePoints(input) > max) {
        issues.push({ code: 'too_big', origin: 'string', maximum: max, inclusive: true, input });
      } else if (countCodePoints(input.trim()) < min) {
        issues.push({ code: 'too_small', origin: 'string', minimum: min, inclusive: true, input });
      }
    })
    .meta({ minLength: min, maxLength: max });
}

/** Text that a user wrote, measured in code points. */
export function text(max: number, min = 0): z.ZodString {
  return withLength(z.string(), min, max);
}

/** A name or title: one trimmed line. */
export function line(max: number, min = 1): z.ZodString {
  const oneLine = z.string().overwrite((value) => value.replace(/[\t\r\n ]+/g, ' ').trim());
  return withLength(oneLine, min, max);
}

export const QueryNumber = z.coerce.number<number | string>().pipe(Count);
export const QueryFlag = z.union([z.boolean(), z.stringbool()]);
const PageLimit = z.coerce.number<number | string>().int().min(1).max(limits.pageSizeMax);

/** The query of a paged list. Clients pass `nextCursor` back as `cursor` without reading it. */
export function pageQuery<Cursor extends z.ZodType>(cursor: Cursor) {
  return z.object({ cursor: cursor.optional(), limit: PageLimit.default(limits.pageSize) });
}

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}
