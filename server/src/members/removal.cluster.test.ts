import { memberApi } from '@aiteam/contract/members';
import { describe, expect, it } from 'vitest';
import { admit, makeTeam, say } from '../testing/factories';
import { ADAPTERS, useCluster } from '../testing/processes';

describe.each(ADAPTERS)('with %s', (_, settings) => {
  const [first, second] = useCluster(settings);

  it('removal cuts a socket that another process holds', async () => {
    const { admin, member, outsider, workspace, general } = await makeTeam(first);
    await admit(admin, workspace, outsider);
    const [removed, staying] = [await second.as(member).connect(), await second.as(outsider).connect()];

    await admin.api(memberApi.remove, { params: { id: workspace.id, memberId: member.id } });
    const after = await say(admin, general, 'After');
    await expect.poll(() => staying.received('message.new')).toContainEqual(after);
    await removed.flush();
    expect(removed.received('message.new')).not.toContainEqual(after);
    expect(removed.received('stale')).toContain('/workspaces');
  });
});
