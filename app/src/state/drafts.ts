import type { Attachment } from '@aiteam/contract/attachments';
import type { UploadFile } from '@/api';
import { storedRecords } from './storedRecords';

export interface Draft {
  text: string;
  mentionHints: string[];
}

/** What was typed and not sent, by the id of its channel or of its thread's root. */
export const drafts = storedRecords<Draft & { channelId?: string }>('draft');

export interface DraftFile {
  key: string;
  /** The id of its draft. */
  draftId: string;
  channelId: string;
  name: string;
  /** Also its place among the draft's files. */
  addedAt: number;
  /** A phone's file, which can be read again after a restart. A browser's cannot. */
  source?: UploadFile;
  /** Set once it is on the server. */
  attachment?: Attachment;
}

/** The files of the messages being written, by `key`. */
export const draftFiles = storedRecords<DraftFile>('draftFile');
