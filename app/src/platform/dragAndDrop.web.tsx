import type { DragEvent, ReactNode } from 'react';
import { useLayout } from '@/theme';
import type { DraggableProps, DropZoneProps } from './dragAndDrop';

const COLUMN = { display: 'flex', flexDirection: 'column', minHeight: 0 } as const;

export function Draggable({ onDrag, children }: DraggableProps): ReactNode {
  const wide = useLayout() !== 'phone';
  function start({ dataTransfer }: DragEvent): void {
    // Safari starts no drag that carries nothing.
    dataTransfer.setData('application/x-card', 'card');
    dataTransfer.effectAllowed = 'move';
    onDrag(true);
  }
  return (
    <div draggable={wide} onDragStart={start} onDragEnd={() => onDrag(false)} style={COLUMN}>
      {children}
    </div>
  );
}

export function DropZone({ onDrop, children }: DropZoneProps): ReactNode {
  const accept = onDrop && ((event: DragEvent) => event.preventDefault());
  return (
    <div onDragEnter={accept} onDragOver={accept} onDrop={onDrop} style={{ ...COLUMN, flex: 1 }}>
      {children}
    </div>
  );
}
