import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const indexes = new WeakMap<Element, number>();
const unsorted = new Set<Element>();

const precedes = (a: Element, b: Element): boolean =>
  Boolean(a.compareDocumentPosition(b) & Node.DOCUMENT_POSITION_FOLLOWING);

/** Moving an element takes its focus away, so the others are arranged around the one that has it. */
function sortCells(list: Element): void {
  unsorted.delete(list);
  const cells = [...list.children].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused < 0 ? Math.floor(cells.length / 2) : focused;
  if (cells.length === 0) return;
  cells.slice(fixed).reduce((previous, cell) => {
    if (!precedes(previous, cell)) previous.after(cell);
    return cell;
  });
  cells.slice(0, fixed + 1).reduceRight((next, cell) => {
    if (!precedes(cell, next)) next.before(cell);
    return cell;
  });
}

/**
 * FlashList reuses a cell for another row without moving it in the page, whose order is the one that Tab,
 * selection and screen readers follow. This cell takes its place in that order too.
 */
export function ListCell({
  index,
  ref,
  onLayout,
  ...props
}: ViewProps & { index: number; ref?: Ref<View> }): ReactElement {
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => view.current as View, []);
  useLayoutEffect(() => {
    const cell = view.current as unknown as Element;
    const list = cell.parentElement;
    indexes.set(cell, index);
    if (!list || unsorted.has(list)) return;
    unsorted.add(list);
    queueMicrotask(() => sortCells(list));
  }, [index]);

  // The web measures after a delay, and FlashList throws when told of a row that a filter has since removed.
  const reportLayout: ViewProps['onLayout'] = (event) => {
    if (indexes.get(view.current as unknown as Element) === index) onLayout?.(event);
  };
  return <View ref={view} onLayout={reportLayout} {...props} />;
}
