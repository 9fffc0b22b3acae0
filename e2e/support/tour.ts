import type { Language } from '@aiteam/contract/languages';
import { expect, type Locator, type Page, type Request } from '@playwright/test';
import { APP_TEXTS, readTexts } from '../../scripts/support/texts';
import type { Places } from './crowded-workspace';
import { stillness } from './stillness';
import type { Stop } from './tour-stops';

export { makeCrowdedWorkspace, TYPED } from './crowded-workspace';
export { CALL_BANNER, CALL_STOPS, STOPS, VISITOR_STOPS } from './tour-stops';

/** Matches what starts with a text, whatever fills its placeholders. */
function startingWith(text: string): RegExp {
  const parts = text.split(/\{\{.*?\}\}/).map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
  return new RegExp(`^${parts.join('.+').replace(/\s/g, '\\s')}`);
}

/** Leads a page from stop to stop, in any language and without reloading it. */
export class Tour {
  private readonly texts: Map<string, string>;
  private readonly requests = new Set<Request>();

  constructor(
    readonly page: Page,
    private readonly places: Places,
    language: Language = 'en',
  ) {
    this.texts = readTexts(APP_TEXTS, language);
    page.on('request', (request) => request.resourceType() === 'xhr' && this.requests.add(request));
    page.on('requestfinished', (request) => this.requests.delete(request));
    page.on('requestfailed', (request) => this.requests.delete(request));
  }

  async visit([path, ...steps]: Stop): Promise<void> {
    await this.closeSheets();
    await this.open(`/app/${path.replace(/:(\w+)/g, (_, name: string) => String(this.places[name]))}`);
    await this.settle();
    for (const step of steps) {
      await (typeof step === 'string' ? this.control(step).click() : step(this.page));
      await this.settle();
    }
  }

  async settle(): Promise<void> {
    const pending = async () => this.requests.size + (await this.page.getByRole('progressbar').count());
    // Asked before too, since an answer that ends the wait may open a sheet.
    await expect(async () => {
      const before = await pending();
      await this.page.evaluate(stillness);
      expect(before + (await pending())).toBe(0);
    }).toPass({ intervals: [0], timeout: 30_000 });
  }

  private control(key: string): Locator {
    const text = this.texts.get(key);
    if (!text) throw new Error(`There is no text ${key}`);
    const name = startingWith(text);
    return this.page.getByRole('button', { name }).or(this.page.getByRole('menuitem', { name })).first();
  }

  private async open(url: string): Promise<void> {
    if (this.page.url() === 'about:blank') {
      await this.page.goto(url);
      return this.page.getByRole('button').first().waitFor();
    }
    await this.page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, url);
  }

  private async closeSheets(): Promise<void> {
    while ((await this.page.getByTestId('sheet-backdrop').count()) > 0) {
      await this.page.keyboard.press('Escape');
      await this.page.evaluate(stillness);
    }
  }
}
