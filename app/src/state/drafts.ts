import { storedRecords } from './storedRecords';

export interface Draft {
  text: string;
  mentionHints: string[];
}

/** What was typed and not sent, by the id of its channel or of its thread's root. */
export const drafts = storedRecords<Draft>('draft');
