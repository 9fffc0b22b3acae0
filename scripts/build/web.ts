import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { DIST, ROOT } from '../support/paths';
import { quietAppTool } from '../support/tools';
import type { BuildStep } from './step';

const WEB = path.join(DIST, 'web');
const inputs = ['{app,contract}/**', '!app/{dist,ios,android}/**'];

const SHARED_SCRIPT = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;

/** Metro loads what lazy screens share before the app starts. app/src/platform/lazyImport.web.ts loads it later. */
async function holdBackSharedCode(): Promise<void> {
  const file = path.join(WEB, 'index.html');
  const page = await readFile(file, 'utf8');
  await writeFile(file, page.replace(SHARED_SCRIPT, '<data id="shared-code" value="$1"></data>'));
}

export const webStep: BuildStep = {
  name: 'web',
  progress: 'Building the web app. The first time, this takes about a minute…',
  inputs,
  output: 'web/index.html',
  async run() {
    // The built app talks to the server that serves it, whatever address a developer has set.
    const env = { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_SERVER_URL: undefined, NODE_ENV: 'production' };
    await quietAppTool({ env })`expo export --platform web --output-dir ${WEB}`;
    await holdBackSharedCode();
    await build({
      entryPoints: [path.join(ROOT, 'app/src/platform/serviceWorker.ts')],
      outfile: path.join(WEB, 'service-worker.js'),
      bundle: true,
      minify: true,
    });
  },
};

/** Megabytes that few people fetch, and that the best compression would double the time of a build for. */
const EMOJI_NAMES = /^compact-/;

async function compress(file: string): Promise<void> {
  const content = await readFile(file);
  const quality = EMOJI_NAMES.test(path.basename(file)) ? 5 : constants.BROTLI_MAX_QUALITY;
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export const compressStep: BuildStep = {
  name: 'compress',
  progress: 'Compressing the web app…',
  inputs,
  output: 'web/index.html.gz',
  async run() {
    const files = await glob('**/*.{html,js,css,json,svg,ttf,wasm}', { cwd: WEB, absolute: true, dot: true });
    await Promise.all(files.map(compress));
  },
};
