import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { breakpoints } from './tokens';

/** `wide` has the sidebar, and `split` also has room for a panel beside the screen. */
export type Layout = 'phone' | 'wide' | 'split';

function currentLayout(): Layout {
  const { width } = Dimensions.get('window');
  if (width >= breakpoints.split) return 'split';
  return width >= breakpoints.wide ? 'wide' : 'phone';
}

function subscribe(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

export const useLayout = (): Layout => useSyncExternalStore(subscribe, currentLayout);
