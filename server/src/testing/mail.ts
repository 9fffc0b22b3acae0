import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

const fromBase64 = (encoded: string) => Buffer.from(encoded, 'base64');
const fromQuoted = (encoded: string) =>
  Buffer.from(
    encoded
      .replaceAll('=\r\n', '')
      .replace(/=([\dA-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
    'latin1',
  );

/** A one-part message as a mail app would show it. */
function read(raw: string) {
  const end = raw.indexOf('\r\n\r\n');
  const lines = raw
    .slice(0, end)
    .replace(/\r\n[ \t]/g, ' ')
    .split('\r\n');
  const headers = Object.fromEntries(lines.map((line) => line.split(/: (.*)/, 2))) as Record<string, string>;
  const subject = headers
    .Subject!.replaceAll('?= =?', '?==?')
    .replace(/=\?UTF-8\?([BQ])\?(.*?)\?=/gi, (_, kind, word) =>
      String(kind === 'B' ? fromBase64(word) : fromQuoted(word.replaceAll('_', ' '))),
    );
  const decode =
    { base64: fromBase64, 'quoted-printable': fromQuoted }[headers['Content-Transfer-Encoding']!] ?? String;
  return { headers, subject, text: String(decode(raw.slice(end + 4))) };
}

/** A real SMTP server on loopback. It refuses addresses that begin with "nobody". */
export function useMailServer() {
  const received: (ReturnType<typeof read> & { recipients: string[] })[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('nobody') ? new Error('No such user') : null),
    onData(stream, { envelope }, done) {
      void text(stream).then((raw) => {
        received.push({ ...read(raw), recipients: envelope.rcptTo.map(({ address }) => address) });
        done();
      });
    },
  });
  afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));
  return {
    received,
    async settings() {
      await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
      return { SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}` };
    },
  };
}
