import type { ReactNode } from 'react';
import { create } from 'zustand';

/** Drawn under the header of every main screen, for what goes on wherever the user is, such as a call. */
export const useScreenBar = create<{ bar: ReactNode }>(() => ({ bar: null }));
