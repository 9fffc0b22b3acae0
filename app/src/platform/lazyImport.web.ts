// What the app's `import()` calls on the web (see metro.config.js). Metro puts the code that two lazy files both
// need in one shared file. The build takes that out of the page (scripts/build/web.ts), and this fetches it.
import { Language } from '@aiteam/contract/languages';
import importFile from 'expo/internal/async-require-module';

const metro = globalThis as unknown as { __loadBundleAsync: (path: string) => Promise<void> };

/** Missing in development, where nothing is held back. */
const sharedFile = document.querySelector<HTMLDataElement>('#shared-code')?.value;

/** A language's texts import nothing, and the first screen waits for them. */
const isTexts = (path = ''): boolean => Language.options.some((language) => path.includes(`/${language}-`));

const lazyImport: typeof importFile = async (moduleId, paths, name) => {
  if (sharedFile && !isTexts(paths?.[moduleId])) await metro.__loadBundleAsync(sharedFile);
  return importFile(moduleId, paths, name);
};

// Metro calls the module itself.
declare const module: { exports: unknown };
module.exports = lazyImport;
