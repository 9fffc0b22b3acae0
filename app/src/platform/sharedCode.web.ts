// Metro puts what two lazy files both import into one shared file. The build takes that out of the page
// (see scripts/build/web.ts), and here it is fetched ahead of the first lazy file that can need it.
import { Language } from '@aiteam/contract/languages';
// It installs the loader that is wrapped here.
import 'expo';

const metro = globalThis as unknown as { __loadBundleAsync: (path: string) => Promise<void> };
const load = metro.__loadBundleAsync;
const shared = document.querySelector<HTMLDataElement>('#shared-code')?.value;

/** A language's texts import nothing, and the first screen waits for them. */
const isTexts = (path: string): boolean =>
  Language.options.some((language) => path.includes(`/${language}-`));

if (shared) {
  metro.__loadBundleAsync = async (path) => {
    // One after the other: a module that is run before its imports have arrived stays broken.
    if (!isTexts(path)) await load(shared);
    await load(path);
  };
}
