import { toast, Toaster } from 'sonner-native';

export interface Sonner {
  toast: typeof toast;
  Toaster: typeof Toaster;
}

/** Importing this file fetches the library. Only this call runs it. */
export const startSonner = (): Sonner => ({ toast, Toaster });
