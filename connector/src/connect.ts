import { readFolder, readServer } from './answers';
import { credentialFolder, forgetCredential, loadCredential, type Credential } from './credential';
import { Folder } from './folder';
import { link, type LinkOptions } from './pairing';
import { printError } from './print';
import { Refusal } from './refusal';
import { serveJobs } from './session';

export interface ConnectOptions extends LinkOptions {
  relink?: boolean;
}

async function savedOrNewLink(options: ConnectOptions): Promise<Credential> {
  const saved = options.relink ? undefined : await loadCredential();
  if (!saved) return link(options);
  const { server = saved.server, folder = saved.folder, code } = options;
  if (code || readServer(server, true) !== saved.server || (await readFolder(folder)) !== saved.folder) {
    throw new Refusal(
      `This computer is already linked to ${saved.server}, for ${saved.folder}. ` +
        'Run "aiteam connect" to reconnect, or add --relink to replace that link.',
    );
  }
  return saved;
}

async function serve(options: ConnectOptions): Promise<void> {
  const credential = await savedOrNewLink(options);
  const ending = await serveJobs(credential, new Folder(credential.folder, credentialFolder()));
  if (ending === 'replaced') throw new Refusal('Another connector has taken over for this computer.');
  if (ending === 'unlinked') {
    await forgetCredential(credential);
    throw new Refusal('This computer is not linked any more. Run "aiteam connect" to link it again.');
  }
}

export async function connect(options: ConnectOptions): Promise<void> {
  try {
    await serve(options);
  } catch (error) {
    // The system's own errors name the path and the cause.
    if (!(error instanceof Refusal || (error instanceof Error && 'syscall' in error))) throw error;
    printError(error.message);
    process.exitCode = 1;
  }
}
