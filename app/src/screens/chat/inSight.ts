import type { Message } from '@aiteam/contract/messages';
import { create } from 'zustand';

/** The messages that each open list has scrolled into view, oldest first, by the id of its source. */
export const useInSight = create<Record<string, Message[] | undefined>>(() => ({}));
