import type { SkillFile } from '@aiteam/contract/connector';
import { limits } from '@aiteam/contract/limits';
import type { Context } from '../platform/context';
import { AppError } from '../platform/errors';
import { enabledSkillFiles } from '../skills/held';

export async function skillFilesToSend(ctx: Context, agentId: string, name: string): Promise<SkillFile[]> {
  const files = await enabledSkillFiles(ctx, agentId, name);
  const limit = limits.computerSkillBytes;
  if (files.reduce((bytes, { content }) => bytes + content.length, 0) > limit)
    throw new AppError('too_large', `A skill can be at most ${limit} bytes to run on a computer`, { limit });
  return files.map(({ path, content }) => ({ path, base64: content.toString('base64') }));
}
