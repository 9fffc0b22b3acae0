import type { Language } from '@aiteam/contract/languages';
import { Platform } from 'react-native';

const IOS_FACES: Partial<Record<Language, string>> = {
  'zh-Hans': 'PingFang SC',
  'zh-Hant': 'PingFang TC',
  ja: 'Hiragino Sans',
  ko: 'Apple SD Gothic Neo',
};

/** Inter is built into the phone app (see app.config.ts), so there is nothing to wait for. */
export function faceFor(language: Language): string {
  const systemFace = IOS_FACES[language];
  if (!systemFace) return 'Inter';
  return Platform.OS === 'ios' ? systemFace : 'sans-serif';
}

export const monoFace: string = Platform.OS === 'ios' ? 'Menlo' : 'monospace';
