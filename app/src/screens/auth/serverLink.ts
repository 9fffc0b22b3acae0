import { deviceLinkPath } from '@aiteam/contract/auth';
import { invitePath } from '@aiteam/contract/invites';

export interface ServerLink {
  /** An origin, such as `https://chat.example.com`. */
  address: string;
  invite?: string;
  deviceCode?: string;
}

const LINK_IN_TEXT = /https?:\/\/[^\s<>"]+/i;
const BARE_ADDRESS = /^(localhost|[^\s/:@]+\.[^\s/:@]+|[^\s/:@]+(?=:))(:\d+)?(\/\S*)?$/i;
/** Where a trial runs. Everywhere else an address without a scheme means https. */
const LOCAL_HOST =
  /^(localhost|[\w-]+\.local|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})([:/]|$)/i;

const codeAfter = (pathOf: (code: string) => string, { pathname }: URL): string | undefined =>
  new RegExp(`^${pathOf('([\\w-]+)')}`).exec(pathname)?.[1];

function withScheme(text: string): string {
  if (!BARE_ADDRESS.test(text)) return LINK_IN_TEXT.exec(text)?.[0] ?? '';
  return `${LOCAL_HOST.test(text) ? 'http' : 'https'}://${text}`;
}

/** The server in what someone typed, pasted or scanned, and what the link asks of it. */
export function readServerLink(text: string): ServerLink | null {
  try {
    const url = new URL(withScheme(text.normalize('NFKC').trim()));
    return {
      address: url.origin,
      invite: codeAfter(invitePath, url),
      deviceCode: codeAfter(deviceLinkPath, url),
    };
  } catch {
    return null;
  }
}

/** An address as people know it. One that is not encrypted keeps its scheme. */
export const serverName = (address: string): string => address.replace(/^https:\/\//, '');
