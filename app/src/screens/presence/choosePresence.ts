import { presenceApi, type PresenceChoices } from '@aiteam/contract/presence';
import { request, writeCache } from '@/api';

export async function choosePresence(body: Partial<PresenceChoices>): Promise<void> {
  writeCache(presenceApi.mine, {}, await request(presenceApi.choose, { body }));
}
