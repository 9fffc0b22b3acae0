import { workspaceApi } from '@aiteam/contract/workspaces';
import { beforeAll, expect, it } from 'vitest';
import { newWorld, type People } from './testing/everything';
import type { TestUser } from './testing/host';
import { listOperations, sampleRequest, sendRequest, type Operation } from './testing/operations';
import { useServer } from './testing/server';

/** Everything that answers without a token. */
const PUBLIC = [
  'GET /health',
  'GET /health/live',
  // The ways in.
  'GET /auth/options',
  'POST /auth/local',
  'POST /auth/invited',
  'POST /auth/device',
  'POST /auth/{provider}',
  'POST /auth/{provider}/start',
  'GET /auth/{provider}/callback',
  'POST /auth/{provider}/callback',
  // A code or a signature in the request stands in for the token.
  'GET /invites/{token}',
  'POST /computers/pair',
  'GET /files/{id}',
  'GET /workspaces/{id}/skills/{name}/bundle',
];

/** Routes that name nothing of anyone else's, so that whoever is signed in may call them. */
const FOR_ANYONE = [
  /^\w+ \/me(\/|$)/,
  /^POST \/auth\/(sign-out|owner)$/,
  /^(GET|POST) \/workspaces$/,
  /^GET \/(templates|skills|credit-packs|computers)$/,
  /^POST \/computers\/pairing-code$/,
  /^POST \/invites\/\{token\}\/accept$/,
];

const server = useServer();
let operations: Operation[];
let people: People;
let outsider: TestUser;

beforeAll(async () => {
  operations = await listOperations(server.url);
  people = { admin: await server.signIn('Ada'), member: await server.signIn('Bo') };
  outsider = await server.signIn('Oz');
  await outsider.api(workspaceApi.create, { body: { name: 'Elsewhere' } });
});

const isPublic = (operation: Operation) => operation['x-access'] === 'public';
const isForAnyone = ({ name }: Operation) => FOR_ANYONE.some((pattern) => pattern.test(name));

async function outcomeOf(answer: Promise<Response>) {
  const response = await answer;
  return response.ok
    ? { code: 'ok', message: '' }
    : ((await response.json()) as { error: { code: string; message: string } }).error;
}

it('has no public route but those listed here', () => {
  expect(
    operations
      .filter(isPublic)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(PUBLIC.toSorted());
});

it('refuses a signed-out caller on the routes that are for anyone signed in', async () => {
  for (const { name, method, path } of operations.filter(isForAnyone)) {
    const { code } = await outcomeOf(sendRequest(server.url, { method, path, query: {} }));
    expect.soft(code, name).toBe('unauthenticated');
  }
});

it(
  'refuses the signed out, outsiders and, where it is for admins, members on every other route',
  { timeout: 600_000 },
  async () => {
    const guarded = operations.filter((operation) => !isPublic(operation) && !isForAnyone(operation));
    expect(guarded.length).toBeGreaterThan(80);
    const forReading = newWorld(server, people);

    for (const operation of guarded) {
      const { name, method } = operation;
      const request = await sampleRequest(
        method === 'GET' ? forReading : newWorld(server, people),
        operation,
      );
      const askAs = (user?: TestUser) => outcomeOf(sendRequest(server.url, request, user?.token));

      expect.soft((await askAs()).code, `${name}, signed out`).toBe('unauthenticated');
      expect.soft((await askAs(outsider)).code, `${name}, from another workspace`).toBe('not_found');
      if (operation['x-access'] === 'admin')
        expect.soft((await askAs(people.member)).code, `${name}, as a plain member`).toBe('admin_only');

      // The same request succeeds for someone, so the refusals were about who asked. The last admin cannot leave.
      const { code, message } = await askAs(name.endsWith('/leave') ? people.member : people.admin);
      const hint = `${name} refused its sample (${message}). Add a line to ROUTE_VALUES in server/src/testing/operations.ts`;
      expect.soft(code, hint).toBe('ok');
    }
  },
);
