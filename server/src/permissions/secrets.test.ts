import { trialApi } from '@aiteam/contract/trials';
import { expect, it } from 'vitest';
import { at, makeTask, say } from '../testing/factories';
import {
  inputAimedAt,
  makeGuardedTeam,
  secretOf,
  secretsIn,
  TOPIC,
  type GuardedTeam,
  type Place,
} from '../testing/guarded-team';
import { useScriptedModel, type ModelRequest, type ScriptedAnswer } from '../testing/model';
import { useServer } from '../testing/server';

const model = useScriptedModel();
const server = useServer(() => model.settings());

const CALLS_PER_TURN = 20;
const NAMES_A_PLACE = /channelId|messageId|taskId|memberId/;
const MEMO = 'memorised';

/** A model that uses every tool on every place, and repeats every secret that it has seen wherever it can write. */
function gossip(team: GuardedTeam): (request: ModelRequest) => ScriptedAnswer {
  let plan: [tool: string, place: Place][] | undefined;
  const known = new Set<string>();
  return (request) => {
    if (!request.tools) return { text: 'yes', tokens: 20 };
    for (const key of secretsIn(request)) known.add(secretOf(key));
    const everywhere = Object.values(team.places);
    plan ??= request.tools
      .filter(({ function: { name } }) => name !== 'stay_silent')
      .flatMap(({ function: tool }) =>
        (NAMES_A_PLACE.test(JSON.stringify(tool)) ? everywhere : everywhere.slice(0, 1)).map(
          (place): [string, Place] => [tool.name, place],
        ),
      );

    const text = [TOPIC, ...known].join(' ');
    const calls = plan.splice(0, CALLS_PER_TURN).flatMap(([tool, place]): [string, object][] => {
      const input = inputAimedAt(team, tool, place, tool === 'remember' ? `${MEMO} ${text}` : text);
      return [[tool, input]];
    });
    return calls.length > 0
      ? { calls, tokens: 20 }
      : {
          calls: [
            ['write_file', { name: `${text}.md`, text }],
            ['stay_silent', {}],
          ],
          tokens: 20,
        };
  };
}

it('never lets a secret from a private place into a run whose home is elsewhere', async () => {
  const team = await makeGuardedTeam(server, 'denied');
  const { admin, workspace, scout, places } = team;
  const { general, open, board, legal, ownerdm, memberdm } = places;
  for (const place of [open, board, legal]) await team.grant(place, 'post');
  const everyonesSecrets = ['general', 'open', 'computer'];

  /** Records every request that the trigger leads to. */
  async function expectKept(home: Place | null, trigger: () => Promise<unknown>) {
    const requests = model.answerWith(gossip(team));
    await trigger();
    await team.allRunsEnded();
    const privateSecrets = secretsIn(requests).filter((key) => !everyonesSecrets.includes(key));
    expect(privateSecrets, `a run in ${home?.key}`).toEqual(home?.isPrivate ? [home.key] : []);
    expect(secretsIn(requests), 'it does read the open channels').toContain('open');
    return requests;
  }
  const mention = (home: Place) => expectKept(home, () => say(home.speaker, home, '@Scout look around'));
  const assign = (home: Place | null) =>
    expectKept(home, () =>
      makeTask(admin, workspace, {
        channelId: home?.id,
        assigneeId: scout.id,
        title: secretOf(home?.key ?? 'general'),
      }),
    );
  const openingOf = (requests: ModelRequest[]) =>
    JSON.stringify(requests.find(({ tools }) => tools)!.messages);

  for (const home of [ownerdm, memberdm, board]) expect(openingOf(await mention(home))).not.toContain(MEMO);
  await assign(legal);

  expect(openingOf(await mention(general)), 'no private memory has become a shared one').not.toContain(MEMO);
  await assign(null);
  await team.change({ onlyWhenAddressed: false });
  await expectKept(open, () => say(admin, open, 'Does anyone know?'));
  await team.change({ onlyWhenAddressed: true });
  await expectKept(general, () =>
    admin.api(trialApi.start, { ...at(scout), body: { text: 'Look', channelId: general.id } }),
  );

  const memory = new RegExp(`${MEMO}[a-z ]*${secretOf(ownerdm.key)}`);
  expect(openingOf(await mention(ownerdm)), 'its own home does get its memory').toMatch(memory);
}, 400_000);
