import type { Provider } from '@aiteam/contract/users';

/** Brands, which read the same in every language. */
export const providerNames: Record<Provider, string> = {
  microsoft: 'Microsoft',
  google: 'Google',
  apple: 'Apple',
};
