import type * as z from 'zod';
import { i18n } from './index';

/** What to write beside a field that failed its schema. */
export function issueText(issue: z.core.$ZodRawIssue): string {
  const { t } = i18n;
  if (issue.input === undefined || issue.input === null) return t('validation.required');
  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'number') return t('validation.tooSmall', { limit });
      return limit > 1 && issue.origin === 'string'
        ? t('validation.tooShort', { count: limit })
        : t('validation.required');
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      return issue.origin === 'string'
        ? t('validation.tooLong', { count: limit })
        : t('validation.tooBig', { limit });
    }
    case 'invalid_format':
      return t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    case 'invalid_type':
      return t(['number', 'int'].includes(issue.expected) ? 'validation.number' : 'validation.invalid');
    default:
      return t('validation.invalid');
  }
}
