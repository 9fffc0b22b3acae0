import { computerApi } from '@aiteam/contract/computers';
import { CONNECTOR_NAMESPACE, JobReport } from '@aiteam/contract/connector';
import { clientEvents, type ClientEvent } from '@aiteam/contract/events';
import fc from 'fast-check';
import { afterEach, beforeAll, expect, it, vi } from 'vitest';
import * as z from 'zod';
import { anything, changesTo, damageToFile, malformedBody, rarely, RealId } from './testing/awkward';
import { sampleEvents } from './testing/events';
import { makeEverything, newWorld, type World } from './testing/everything';
import { at } from './testing/factories';
import {
  listOperations,
  sampleRequest,
  sendRequest,
  type Operation,
  type Schema,
} from './testing/operations';
import { useServer } from './testing/server';
import { openSocket } from './testing/socket';

// For a longer search: FUZZ_SEED=7 FUZZ_RUNS=300 npx vitest run server/src/bad-input.test.ts
const seed = Number(process.env.FUZZ_SEED ?? 1);
const runs = Number(process.env.FUZZ_RUNS ?? 20);
vi.setConfig({ testTimeout: runs * 30_000 });

/** These are quick to make, so a request gets those of its own workspace. The rest come from another one. */
const OWN_KINDS = ['workspaces', 'members', 'channels', 'messages', 'tasks', 'agents', 'attachments'];

const server = useServer({ LOG_LEVEL: 'silent' });
const faults: unknown[] = [];
let elsewhere: World;
let searches = 0;

beforeAll(async () => {
  elsewhere = await makeEverything(server);
  vi.spyOn(server.ctx.log, 'error').mockImplementation((fault) => void faults.push(fault));
});

// Work that a request leaves behind can fail too, and only the log would tell.
afterEach(() => expect(faults.splice(0)).toEqual([]));

const freshWorld = async () =>
  newWorld(server, { admin: await server.signIn('Ada'), member: await server.signIn('Bo') });

/** An earlier request may have left the world unable to make one, as by archiving its channel. */
const thingOf = (world: World, kind: string) =>
  (OWN_KINDS.includes(kind) ? world : elsewhere).get(kind).catch(() => elsewhere.get(kind));

async function withRealIds<T>(world: World, value: T): Promise<T> {
  if (value instanceof RealId) return (await thingOf(world, value.kind)).id as T;
  if (!value || typeof value !== 'object') return value;
  const entries: [string, unknown][] = [];
  for (const [key, inner] of Object.entries(value)) entries.push([key, await withRealIds(world, inner)]);
  return (Array.isArray(value) ? entries.map(([, inner]) => inner) : Object.fromEntries(entries)) as T;
}

/** Reports the first case that fails or hangs. It does not shrink, since a request changes what the next one meets. */
async function survives<Case>(
  name: string,
  cases: fc.Arbitrary<Case>,
  numRuns: number,
  attempt: (given: Case) => Promise<void>,
) {
  const settings = {
    seed: seed * 1000 + searches++,
    numRuns,
    timeout: 30_000,
    endOnFailure: true,
    unbiased: true,
  };
  const { failed, counterexample, errorInstance } = await fc.check(
    fc.asyncProperty(cases, attempt),
    settings,
  );
  const cause = failed && `${String(errorInstance)} on ${fc.stringify(counterexample).slice(0, 500)}`;
  expect.soft(cause, name).toBe(false);
}

function casesOf({ method, parameters = [], requestBody }: Operation) {
  const inQuery = parameters.filter((parameter) => parameter.in === 'query');
  const bodies = Object.values(requestBody?.content ?? {}).map(({ schema }) => changesTo(schema));
  return fc.record({
    query: changesTo({ properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])) }),
    body: bodies.length > 0 ? fc.oneof(...bodies) : fc.constant({}),
    // A route without fields has only its path to get wrong.
    segment: rarely(
      fc.record({ place: fc.nat(), value: anything }),
      bodies.length + inQuery.length > 0 ? 12 : 2,
    ),
    raw:
      method === 'GET'
        ? fc.constant(undefined)
        : rarely(malformedBody, requestBody?.content['multipart/form-data'] ? 3 : 8),
    damage: damageToFile,
    asMember: rarely(fc.constant(true), 8),
  });
}

function withSegment(template: string, path: string, place: number, value: unknown) {
  const places = template.split('/').flatMap((segment, index) => (segment.startsWith('{') ? [index] : []));
  const text = encodeURIComponent(
    Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString(),
  );
  return path
    .split('/')
    .map((segment, index) => (index === places[place % places.length] ? text : segment))
    .join('/');
}

it('answers every route without a fault, whatever it is sent', async () => {
  const answers = { accepted: 0, refused: 0 };
  const forReading = await freshWorld();
  for (const operation of await listOperations(server.url)) {
    const world = operation.method === 'GET' ? forReading : await freshWorld();
    const hasFields = operation.requestBody ?? operation.parameters?.some((each) => each.in === 'query');

    await survives(
      operation.name,
      casesOf(operation),
      Math.ceil(hasFields ? runs * 1.5 : runs / 3),
      async ({ damage, ...given }) => {
        const { query, body, segment, raw, asMember } = await withRealIds(world, given);
        const sample = await sampleRequest(world, operation);
        const request = {
          ...sample,
          path: segment
            ? withSegment(operation.path, sample.path, segment.place, segment.value)
            : sample.path,
          query: { ...sample.query, ...query },
          body: sample.body && { ...sample.body, ...body },
          file: sample.file && (await damage(sample.file)),
          raw,
        };
        const response = await sendRequest(
          server.url,
          request,
          (asMember ? world.member : world.admin).token,
        );
        const answer = await response.text();
        answers[response.ok ? 'accepted' : 'refused']++;
        expect(response.status, answer).toBeLessThan(500);
      },
    );
  }
  // Requests that all stopped at the schema would prove little.
  expect(answers.accepted).toBeGreaterThan(answers.refused / 4);
});

const changesToPayload = (schema: z.ZodType) => changesTo(z.toJSONSchema(schema, { io: 'input' }) as Schema);

it.each(Object.keys(clientEvents) as ClientEvent[])('acknowledges %s, whatever it carries', async (event) => {
  const world = await freshWorld();
  const { socket, payloads } = await sampleEvents(world);
  const cases = fc.record({
    changes: changesToPayload(clientEvents[event]),
    instead: rarely(fc.array(anything, { maxLength: 2 }), 6),
  });
  let sent = 0;

  await survives(event, cases, runs * 3, async (given) => {
    const { changes, instead } = await withRealIds(world, given);
    const payload = { ...payloads[event], clientId: String(sent++), ...changes };
    const answer = (await socket.raw.emitWithAck(event, ...(instead ?? [payload]))) as {
      error?: { code: string };
    };
    expect(answer.error?.code).not.toBe('internal');
  });
});

it('refuses a socket with any other token', () =>
  survives('handshake', anything, runs, async (token) => {
    await expect(openSocket(server.url, token as string)).rejects.toThrow('unauthenticated');
  }));

it('keeps serving a connector, whatever it sends', async () => {
  const world = await freshWorld();
  const { id, code } = await world.admin.api(computerApi.pairingCode);
  const { token } = await server.anonymous(computerApi.pair, {
    body: { code, name: 'Laptop', system: 'Linux', folder: '/srv' },
  });
  await world.admin.api(computerApi.confirm, at({ id }));
  const { raw } = await openSocket(server.url + CONNECTOR_NAMESPACE, token);

  await survives('connector', fc.tuple(changesToPayload(JobReport), anything), runs * 3, async (given) => {
    const [report, other] = await withRealIds(world, given);
    raw
      .emit('report', { id, result: { refusal: 'No' }, ...report })
      .emit('report', other)
      .emit('take', other);
    expect(await raw.emitWithAck('take', id)).toBeNull();
  });
  raw.close();
});
