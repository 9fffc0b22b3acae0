import { invitePath } from '@aiteam/contract/invites';

const IN_A_LINK = new RegExp(invitePath('([\\w-]+)'));

/** The token in what someone pasted or typed: a link, perhaps inside a sentence, or the code alone. */
export function inviteToken(text: string): string {
  const plain = text.normalize('NFKC');
  return IN_A_LINK.exec(plain)?.[1] ?? plain.replace(/[^\w-]/g, '');
}

export const isInviteLink = (text: string): boolean => IN_A_LINK.test(text);
