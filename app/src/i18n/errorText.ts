import { ApiError } from '@/api/errors';
import { i18n } from './index';

/** What to tell the user about anything that was thrown. */
export function errorText(error: unknown): string {
  const unexplained = i18n.t('errors.internal');
  if (!(error instanceof ApiError)) return unexplained;
  // A newer server may send a code that this build has no text for.
  return i18n.t(`errors.${error.code}`, { defaultValue: unexplained, replace: error.details });
}
