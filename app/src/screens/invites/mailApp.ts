import type { Letter } from '@aiteam/contract/invites';
import { Linking } from 'react-native';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';

/** By RFC 6068: a space is never a plus, and a line ends in CRLF. */
function mailtoUrl({ to, subject, text }: Letter): string {
  const address = encodeURIComponent(to).replace('%40', '@');
  const body = text.replaceAll('\n', '\r\n');
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}

export function openMailApp(letter: Letter): void {
  Linking.openURL(mailtoUrl(letter)).catch(() => toast.error(i18n.t('invites.noMailApp')));
}
