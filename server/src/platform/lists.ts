import type { List } from '@aiteam/contract/fields';

export const wholeList = <Item>(items: Item[]): List<Item> => ({ items, nextCursor: null });

/** Makes a page from a query that asked for `limit + 1` rows; the extra row shows that there are more. */
export function toPage<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => string | number): List<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? String(cursorOf(last)) : null };
}

export function groupBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/** The first item of each of the `count` keys that occur most often. */
export function commonest<Item>(items: Item[], keyOf: (item: Item) => string, count: number): Item[] {
  return [...groupBy(items, keyOf).values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, count)
    .map(only);
}

export const byId = <Item extends { id: string }>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

export const unique = <Item>(items: Iterable<Item>): Item[] => [...new Set(items)];

/** The row of a statement that always returns one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected a row');
  return row;
}
