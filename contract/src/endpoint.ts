import type * as z from 'zod';

/** One HTTP route. The server validates and documents it from this, and the app calls it by this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written `{name}`. One named `id` or `…Id` must be a UUID. */
  path: string;
  summary: string;
  /** Who may call it; a signed-in person when left out. Policies enforce `admin`. */
  access?: 'public' | 'admin';
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body may come as an HTML form. */
  form?: true;
  /** Makes it a multipart upload: these fields, then one part named `file`. */
  upload?: { fields: z.ZodObject; maxBytes: number };
  /** Left out when the answer is a file or a redirect. */
  response?: z.ZodType;
  status?: 201;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type ParamNames<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParamNames<Rest>
  : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type ResponseOf<E extends Endpoint> = E extends { response: infer R } ? z.output<R> : unknown;
/** The query or body as the server sees it, after validation and defaults. */
export type QueryOf<E extends Endpoint> = E extends { query: infer Q } ? z.output<Q> : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: infer B } ? z.output<B> : undefined;
/** The query or body as a client writes it. */
export type QueryInput<E extends Endpoint> = E extends { query: infer Q } ? z.input<Q> : undefined;
export type BodyInput<E extends Endpoint> = E extends { body: infer B } ? z.input<B> : undefined;

export const PATH_PARAM = /\{(\w+)\}/g;

export function pathTo<E extends Endpoint>({ path }: E, params: ParamsOf<E>): string {
  return path.replace(PATH_PARAM, (_, name: keyof ParamsOf<E>) => encodeURIComponent(params[name]));
}
