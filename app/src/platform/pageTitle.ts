/** Keeps a prefix before the browser's page title, until the returned function is called. A phone has none. */
export const prefixPageTitle: (prefix: string) => () => void = () => () => {};
