import type { ReactElement, Ref } from 'react';
import type { Row } from './rows';

/** How far from the end, in screens, the list still follows new messages. */
export const FOLLOW_WITHIN = 0.25;
/** Scroll offsets are rounded. */
export const END_WITHIN_PX = 2;
export const ROOM_ABOVE_START = 96;

export interface ScrollbackHandle {
  scrollToEnd: () => void;
}

export interface ScrollbackProps {
  ref: Ref<ScrollbackHandle>;
  /** The channel or thread. */
  placeId: string;
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  /** The row to open at, in place of the end. */
  startIndex?: number;
  /** False while there are newer messages to page in. */
  reachesLatest: boolean;
  nearEnd: boolean;
  onNearEndChange: (nearEnd: boolean) => void;
  onNearEdge: (side: 'older' | 'newer') => void;
  onSightChange: (rows: Row[]) => void;
}
