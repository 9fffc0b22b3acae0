import { useChosenServer } from '@/api/server';
import { loadLanguage } from '@/i18n';
import { finishReturningSignIns } from '@/screens/auth/providerFlow';
import { runAccountServices } from '@/state/account';
import { showLanguage, usePreferences } from '@/state/preferences';
import { useSession } from '@/state/session';
import { accountServices } from './accountServices';

/** Reads what the first screen needs from the device, and never waits for the API. Resolves to what undoes it. */
export async function launch(): Promise<() => void> {
  await Promise.all([useChosenServer, usePreferences, useSession].map((store) => store.persist.rehydrate()));
  // English stands in when the language's file cannot be fetched.
  await Promise.allSettled([
    showLanguage(usePreferences.getState().language).catch(() => loadLanguage('en')),
  ]);
  const stops = [await runAccountServices(accountServices), finishReturningSignIns()];
  return () => stops.forEach((stop) => stop());
}
