import type { Page } from '@playwright/test';

/** Matches once Home lists the conversations. */
export const HOME_IS_USABLE = '[data-testid^="conversation-"]';

export interface Fetched {
  name: string;
  startTime: number;
  /** As sent, so compressed. */
  encodedBodySize: number;
}

/** The scripts that a page has fetched so far. */
export async function scriptsOf(page: Page): Promise<Fetched[]> {
  const resources = await page.evaluate<Fetched[]>(
    `performance.getEntriesByType('resource').map((entry) => entry.toJSON())`,
  );
  return resources.filter(({ name }) => name.endsWith('.js'));
}

export const bytesOf = (files: Fetched[]): number =>
  files.reduce((sum, file) => sum + file.encodedBodySize, 0);
