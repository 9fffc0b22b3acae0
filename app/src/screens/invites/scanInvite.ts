import { scanQr } from '@/components/qr/scanQr';
import { i18n } from '@/i18n';
import { isInviteLink } from './inviteToken';

/** The link in an invite's QR code, or nothing if the scanner was closed. */
export const scanInvite = (): Promise<string | undefined> =>
  scanQr({
    hint: i18n.t('invites.scanHint'),
    wrongCode: i18n.t('invites.wrongCode'),
    read: (text) => (isInviteLink(text) ? text : null),
  });
