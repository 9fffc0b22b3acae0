import { inviteApi } from '@aiteam/contract/invites';
import { Language } from '@aiteam/contract/languages';
import { messageApi } from '@aiteam/contract/messages';
import { userApi } from '@aiteam/contract/users';
import { expect, test } from 'vitest';
import { readTexts, SERVER_TEXTS } from '../../../scripts/support/texts';
import { at, say } from '../testing/factories';
import { makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';

const server = useServer();

test.each(Language.options)('the responder and an invite are written in %s', async (locale) => {
  const texts = readTexts(SERVER_TEXTS, locale);
  const { admin, workspace, general, endedRuns } = await makeAgentTeam(server);
  await admin.api(userApi.update, { body: { locale } });

  await say(admin, general, '@Scout ?');
  await endedRuns();
  const { items } = await admin.api(messageApi.list, at(general));
  expect(items.find(({ withoutModel }) => withoutModel)?.text).toContain(texts.get('responder.answerNeedsModel'));

  const body = { kind: 'email', email: 'new@example.com' } as const;
  const { unsent } = await admin.api(inviteApi.create, { ...at(workspace), body });
  expect(unsent?.text).toContain(texts.get('inviteEmail.open'));
});
