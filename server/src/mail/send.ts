import type { Letter } from '@aiteam/contract/invites';
import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import { SECOND } from '../platform/clock';
import type { Context } from '../platform/context';
import { AppError } from '../platform/errors';
import { isLoopbackUrl } from '../platform/loopback';

/** Less than the app waits for an answer. */
const TIMEOUT_MS = 10 * SECOND;

/** The operator's own options in the address win over these. */
function withDefaults(address: string): string {
  const url = new URL(address);
  const defaults = {
    requireTLS: url.password !== '' && !isLoopbackUrl(address),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}

/** nodemailer lets through text that looks like an encoded word, and a mail app would decode it. */
const asHeader = (text: string): string => (text.includes('=?') ? encodeWord(text, 'B', 52) : text);

/** Sends plain text through the operator's mail server, and returns false if there is none. */
export async function sendMail(ctx: Context, { to, subject, text }: Letter): Promise<boolean> {
  const { SMTP_URL, SMTP_FROM, PUBLIC_URL = 'http://localhost' } = ctx.config;
  if (!SMTP_URL) return false;
  const from = SMTP_FROM ?? `aiteam@${new URL(PUBLIC_URL).hostname}`;
  try {
    await createTransport(withDefaults(SMTP_URL)).sendMail({ from, to, subject: asHeader(subject), text });
    return true;
  } catch (err) {
    ctx.log.warn({ err }, 'The mail server did not take an email');
    throw new AppError('mail_failed', 'The mail server could not be reached, or refused the email');
  }
}
