import type { ReactNode } from 'react';
import type { UploadFile } from '@/api';

export interface FileDropZoneProps {
  /** Left out while it takes nothing. */
  onFiles?: (files: UploadFile[]) => void;
  children: ReactNode;
}

/** Only a browser hands over files that are dropped or pasted. */
export const FileDropZone = ({ children }: FileDropZoneProps): ReactNode => children;
