import { randomUUID } from 'node:crypto';
import { PATH_PARAM } from '@aiteam/contract/endpoint';
import { attachmentApi } from '@aiteam/contract/attachments';
import type { Invite } from '@aiteam/contract/invites';
import { skillLibraryApi } from '@aiteam/contract/skill-library';
import { multipart } from '../../../scripts/support/api-client';
import { makePicture, type World } from './everything';
import { at } from './factories';
import { skillText } from './skills';

export interface Schema {
  type?: string;
  format?: string;
  const?: unknown;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  oneOf?: Schema[];
  anyOf?: Schema[];
  items?: Schema;
  required?: string[];
  properties?: Record<string, Schema>;
}

interface Description {
  'x-access': 'public' | 'signedIn' | 'admin';
  parameters?: { in: string; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

/** One route, as the OpenAPI document describes it. */
export interface Operation extends Description {
  /** Such as `GET /tasks/{id}`. */
  name: string;
  method: string;
  path: string;
}

export async function listOperations(url: string): Promise<Operation[]> {
  const { paths } = (await (await fetch(`${url}/openapi.json`)).json()) as {
    paths: Record<string, Record<string, Description>>;
  };
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, description]) => {
      const method = verb.toUpperCase();
      return { ...description, name: `${method} ${path}`, method, path };
    }),
  );
}

/** Values that a schema is too loose to suggest, by field. */
const FIELD_VALUES: Record<string, () => unknown> = {
  clientId: randomUUID,
  name: () => `sample-${randomUUID().slice(0, 8)}`,
  fileName: () => `${randomUUID()}.md`,
  emoji: () => '👍',
  packId: () => 'small',
  path: () => 'notes.md',
};

/** Fields that one route needs beyond what its schema requires, or in place of the plain sample. */
const ROUTE_VALUES: Record<string, object> = {
  'DELETE /workspaces/{id}': { name: 'Design' },
  'POST /workspaces/{id}/tasks': { title: 'Sample' },
  'POST /channels/{id}/messages': { text: 'Sample' },
  'POST /agents/{id}/skills': { name: 'review-code' },
};

/** Paths whose id is of another kind than the segment before it says. */
const PATH_KINDS: Record<string, string> = {
  '/computers/{id}/pairing': 'pairings',
  '/computers/{id}/confirm': 'pairings',
};

/** Routes whose address is a signed link, which another route gives out. */
const LINKS: Record<string, (world: World) => Promise<string>> = {
  'GET /files/{id}': async ({ admin, get }) =>
    (await admin.api(attachmentApi.get, at(await get('attachments')))).url,
  async 'GET /workspaces/{id}/skills/{name}/bundle'({ admin, get }) {
    const params = { id: (await get('workspaces')).id, name: (await get('skills')).id };
    return (await admin.api(skillLibraryApi.get, { params })).exportUrl;
  },
};

async function sample(world: World, schema: Schema, field = '', given: object = {}): Promise<unknown> {
  const [variant] = schema.oneOf ?? schema.anyOf ?? [];
  if (variant) return sample(world, variant, field, given);
  if (FIELD_VALUES[field]) return FIELD_VALUES[field]();
  if (schema.const ?? schema.enum) return schema.const ?? schema.enum![0];
  if (schema.format === 'uuid') return (await world.get(field.replace(/Ids?$/, 's'))).id;
  if (schema.type === 'array') return [await sample(world, schema.items!, field)];
  if (schema.type === 'boolean') return true;
  if (schema.type === 'integer' || schema.type === 'number') return Math.max(1, schema.minimum ?? 1);
  if (schema.type !== 'object') return 'Sample';

  const fields: Record<string, unknown> = {};
  for (const name of schema.required ?? [])
    fields[name] = await sample(world, schema.properties![name]!, name);
  return { ...fields, ...given };
}

async function pathOf(world: World, { path }: Operation): Promise<string> {
  const segments = path.split('/');
  const filled: string[] = [];
  for (const [index, segment] of segments.entries()) {
    const thing = () => world.get(PATH_KINDS[path] ?? segments[index - 1]!);
    if (segment === '{provider}') filled.push('google');
    else if (segment === '{token}') filled.push(((await thing()) as Invite).token);
    else filled.push(segment.match(PATH_PARAM) ? (await thing()).id : segment);
  }
  return filled.join('/');
}

export interface SampleRequest {
  method: string;
  path: string;
  query: Record<string, unknown>;
  body?: Record<string, unknown>;
  file?: File;
  /** Sent in place of the body and the file. */
  raw?: { type: string; content: string };
}

/** A request that the world's admin may make, with real ids and valid values. */
export async function sampleRequest(world: World, operation: Operation): Promise<SampleRequest> {
  const { name, method, parameters = [], requestBody } = operation;
  if (LINKS[name]) {
    const link = new URL(await LINKS[name](world), world.server.url);
    return { method, path: link.pathname, query: Object.fromEntries(link.searchParams) };
  }
  const query: Record<string, unknown> = requestBody ? {} : { ...ROUTE_VALUES[name] };
  for (const parameter of parameters.filter((each) => each.in === 'query' && each.required))
    query[parameter.name] ??= await sample(world, parameter.schema, parameter.name);

  const request = { method, path: await pathOf(world, operation), query };
  if (!requestBody) return request;
  const [type, { schema }] = Object.entries(requestBody.content)[0]!;
  const { file, ...body } = (await sample(world, schema, '', ROUTE_VALUES[name])) as Record<string, unknown>;
  if (type !== 'multipart/form-data' || !file) return { ...request, body };
  return {
    ...request,
    body,
    file: name.includes('skill') ? new File([skillText('sample')], 'SKILL.md') : await makePicture(),
  };
}

export function sendRequest(
  url: string,
  { method, path, query, body, file, raw }: SampleRequest,
  token?: string,
) {
  const search = new URLSearchParams(
    Object.entries(query).map(([name, value]): [string, string] => [name, String(value)]),
  );
  return fetch(`${url}${path}?${search.toString()}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && !file && { 'content-type': 'application/json' }),
      ...(raw && { 'content-type': raw.type }),
    },
    body: raw?.content ?? (file ? multipart(body ?? {}, file) : JSON.stringify(body)),
    redirect: 'manual',
  });
}
