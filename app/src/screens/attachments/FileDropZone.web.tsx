import { useState, type ClipboardEvent, type DragEvent, type ReactNode } from 'react';
import { useTheme } from '@/theme';
import type { FileDropZoneProps } from './FileDropZone';

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, outlineOffset: -4 } as const;

export function FileDropZone({ onFiles, children }: FileDropZoneProps): ReactNode {
  const { colors } = useTheme();
  const [isOver, setIsOver] = useState(false);

  function onDragOver(event: DragEvent): void {
    if (!onFiles || !event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    setIsOver(true);
  }

  function take(event: DragEvent | ClipboardEvent, { files }: DataTransfer): void {
    setIsOver(false);
    if (!onFiles || files.length === 0) return;
    event.preventDefault();
    onFiles(Array.from(files));
  }

  function onPaste(event: ClipboardEvent): void {
    // Office programs put a picture of what was copied beside its text.
    const { types } = event.clipboardData;
    if (!(types.includes('text/plain') && types.includes('text/html'))) take(event, event.clipboardData);
  }

  return (
    <div
      onDragOver={onDragOver}
      onDragLeave={() => setIsOver(false)}
      onDrop={(event) => take(event, event.dataTransfer)}
      onPaste={onPaste}
      style={{ ...FILL, outline: isOver ? `2px dashed ${colors.accent}` : undefined }}
    >
      {children}
    </div>
  );
}
