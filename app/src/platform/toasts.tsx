import { toast } from 'sonner-native';

export { Toaster } from 'sonner-native';

export function withToasts(show: (toasts: typeof toast) => void): void {
  show(toast);
}

/** A phone already has the code. */
export async function preloadToasts(): Promise<void> {}
