import { Language, languageNames } from '@aiteam/contract/languages';
import { ApiError } from '@/api';
import { pickOption } from '@/components/pickers';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { chooseLanguage, usePreferences } from '@/state/preferences';

export async function pickLanguage(): Promise<void> {
  const language = await pickOption({
    title: i18n.t('settings.language'),
    options: Language.options.map((value) => ({ value, label: languageNames[value] })),
    selected: usePreferences.getState().language,
  });
  // All that can fail is fetching the language's file.
  if (language) await chooseLanguage(language).catch(() => toast.failure(new ApiError('offline')));
}
