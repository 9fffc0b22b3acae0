import type { ReactNode } from 'react';

export interface DraggableProps {
  /** Told when a drag starts, and when it ends with or without a drop. */
  onDrag: (dragging: boolean) => void;
  children: ReactNode;
}

export interface DropZoneProps {
  /** Left out while it takes nothing. */
  onDrop?: () => void;
  children: ReactNode;
}

// On a touch screen a drag scrolls, so what a mouse drags is moved from its long-press menu.
export const Draggable = ({ children }: DraggableProps): ReactNode => children;
export const DropZone = ({ children }: DropZoneProps): ReactNode => children;
