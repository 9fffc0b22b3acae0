import { hostname } from 'node:os';
import { computerApi, type Machine } from '@aiteam/contract/computers';
import { ErrorEnvelope } from '@aiteam/contract/errors';
import { limits } from '@aiteam/contract/limits';
import { cutText } from '@aiteam/contract/text';
import type * as z from 'zod';
import { readCode, readFolder, readServer } from './answers';
import { saveCredential, type Credential } from './credential';
import { print } from './print';
import { Questions } from './questions';
import { Refusal } from './refusal';

const REQUEST_MS = 15_000;
const SYSTEMS: Partial<Record<NodeJS.Platform, Machine['system']>> = { darwin: 'macOS', win32: 'Windows' };

export interface LinkOptions {
  server?: string;
  code?: string;
  folder?: string;
  name?: string;
  allowHttp?: boolean;
}

async function answerCode(
  server: string,
  body: z.input<typeof computerApi.pair.body>,
): Promise<z.output<typeof computerApi.pair.response>> {
  const response = await fetch(server + computerApi.pair.path, {
    method: computerApi.pair.method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_MS),
  }).catch(() => {
    throw new Refusal(`Cannot reach ${server}. Check the address, and that the server is running.`);
  });
  const answer: unknown = await response.json().catch(() => undefined);
  const paired = computerApi.pair.response.safeParse(answer).data;
  if (paired) return paired;
  throw new Refusal(ErrorEnvelope.safeParse(answer).data?.error.message ?? `${server} is no AI Team server.`);
}

/** Trades a code for this computer's credential, and saves it. */
export async function link(options: LinkOptions): Promise<Credential> {
  const questions = new Questions();
  const flag = (name: 'server' | 'code' | 'folder') => ({ name: `--${name}`, value: options[name] });
  try {
    const server = await questions.ask('Server address', flag('server'), (typed) =>
      readServer(typed, options.allowHttp ?? false),
    );
    const code = await questions.ask('Code from the app', flag('code'), readCode);
    const folder = await questions.ask('Folder that agents may work in', flag('folder'), readFolder);
    const { token, check, ownerName } = await answerCode(server, {
      code,
      folder,
      name: cutText(options.name ?? hostname(), limits.computerName),
      system: SYSTEMS[process.platform] ?? 'Linux',
    });

    // A mistyped code could be someone else's, who would then own this computer.
    print(`That code belongs to ${ownerName}. The app should now show ${check}.`);
    if (options.code === undefined) {
      const unasked = { name: '--code', value: undefined };
      const isOwn = await questions.ask('Does it? (y/n)', unasked, (typed) => /^\s*y/i.test(typed));
      if (!isOwn) throw new Refusal('This computer was not linked. Get a new code and try again.');
    }
    const credential = { server, token, folder };
    await saveCredential(credential);
    return credential;
  } finally {
    questions.close();
  }
}
