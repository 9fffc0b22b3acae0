// With Reanimated and Gesture Handler, toasts are a quarter of the app's code, so no screen waits for them.
import type { ComponentProps, ReactElement } from 'react';
import { create } from 'zustand';
import type { Sonner } from './sonner';

const useSonner = create<Partial<Sonner>>(() => ({}));

const fetchSonner = () => import('./sonner');

export function Toaster(props: ComponentProps<Sonner['Toaster']>): ReactElement | null {
  const sonner = useSonner();
  return sonner.Toaster ? <sonner.Toaster {...props} /> : null;
}

export function withToasts(show: (toasts: Sonner['toast']) => void): void {
  fetchSonner().then(
    ({ startSonner }) => {
      const sonner = startSonner();
      useSonner.setState(sonner);
      show(sonner.toast);
    },
    (error: unknown) => console.warn('A toast could not be shown', error),
  );
}

export async function preloadToasts(): Promise<void> {
  await fetchSonner();
}
