import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { Language } from '@aiteam/contract/languages';
import type { ExpoConfig } from 'expo/config';
import { globSync } from 'tinyglobby';
import { runChecks } from './support/checks';
import { APP, ROOT } from './support/paths';
import { APP_TEXTS, readTexts } from './support/texts';
import { quietAppTool } from './support/tools';

/** Every permission that the app may ask for, with the feature that needs it. */
const ALLOWED = {
  ios: {
    NSCameraUsageDescription: 'photos, videos and invite QR codes',
    NSLocalNetworkUsageDescription: 'a server on the same network',
    NSMicrophoneUsageDescription: 'calls and videos',
    NSPhotoLibraryUsageDescription: 'sharing photos',
  },
  android: {
    ACCESS_NETWORK_STATE: 'knowing when we are offline',
    BLUETOOTH: 'headsets in calls',
    CAMERA: 'photos, videos and invite QR codes',
    INTERNET: 'the server',
    MODIFY_AUDIO_SETTINGS: 'calls',
    READ_EXTERNAL_STORAGE: 'sharing photos, up to Android 12',
    RECORD_AUDIO: 'calls and videos',
    WAKE_LOCK: 'calls',
    WRITE_EXTERNAL_STORAGE: 'taking photos, up to Android 9',
  },
};

interface Introspection extends ExpoConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
    };
  };
}

const isPrompt = (key: string): boolean => key.endsWith('UsageDescription');

function assertImage(what: string, file: unknown): void {
  assert(typeof file === 'string' && existsSync(path.resolve(APP, file)), `The app has no ${what}`);
}

function assertOnlyAllowed(platform: keyof typeof ALLOWED, asked: string[]): void {
  const extra = asked.filter((name) => !(name in ALLOWED[platform]));
  assert(extra.length === 0, `No feature needs these ${platform} permissions: ${extra.join(', ')}`);
}

/** iOS shows each prompt that it has in the device's language, and in our words. */
function assertPromptsTranslated({ locales }: ExpoConfig, infoPlist: Record<string, unknown>): void {
  for (const language of Language.options) {
    const ours = [...readTexts(APP_TEXTS, language).values()];
    const { ios: prompts } = locales?.[language] as { ios: Record<string, string> };
    for (const key of Object.keys(infoPlist).filter(isPrompt)) {
      const prompt = String(prompts[key]);
      assert(ours.includes(prompt), `${key} has no ${language} text`);
      // Expo writes it between quotation marks as it is.
      assert.doesNotMatch(prompt, /["\\]/);
      if (language === 'en') assert.equal(infoPlist[key], prompt);
    }
  }
}

async function checkConfig(): Promise<void> {
  const { stdout } = await quietAppTool`expo config --type introspect --json`;
  const config = JSON.parse(stdout) as Introspection;
  const { ios, android } = config._internal.modResults;
  const splash = config.plugins?.find((plugin) => plugin[0] === 'expo-splash-screen')?.[1] as
    { image?: string } | undefined;

  assert.equal(config.scheme, 'aiteam');
  assertImage('icon', config.icon);
  assertImage('adaptive icon', config.android?.adaptiveIcon?.foregroundImage);
  assertImage('splash image', splash?.image);
  assertPromptsTranslated(config, ios.infoPlist);
  assertOnlyAllowed('ios', Object.keys(ios.infoPlist).filter(isPrompt));
  assertOnlyAllowed(
    'android',
    android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => String($['android:name']).replace('android.permission.', '')),
  );
}

async function exportBundles(): Promise<void> {
  const folder = path.join(ROOT, '.cache/phones');
  // The Hermes compiler has no build for Linux on Arm.
  const canCompile = process.platform !== 'linux' || process.arch === 'x64';
  await quietAppTool`expo export --platform ios --platform android
    --output-dir ${folder} ${canCompile ? [] : ['--no-bytecode']}`;
  for (const platform of ['ios', 'android']) {
    const bundles = globSync(`_expo/static/js/${platform}/*.${canCompile ? 'hbc' : 'js'}`, { cwd: folder });
    assert(bundles.length > 0, `No ${platform} bundle was made`);
  }
}

await runChecks({
  'Icon, splash, scheme and permissions': checkConfig,
  'Hermes bundles for iOS and Android': exportBundles,
});
