import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Id, line, listOf, Nothing, pageQuery, QueryNumber, text, Timestamp } from './fields';
import { limits } from './limits';
import { Excerpt, SearchText } from './search';

export const TextState = z
  .enum(['whole', 'partial', 'none', 'locked', 'damaged', 'too_complex'])
  .describe('How much of its text the agent can read, or why it can read none. The file is kept either way');
export type TextState = z.infer<typeof TextState>;

const contentFields = {
  fileName: z.string(),
  version: Count,
  url: z.string().describe('Signed and short-lived'),
  sizeBytes: Count,
  mimeType: z.string(),
  textState: TextState,
  pageCount: Count.describe('Pages of extracted text, about 6,000 characters each'),
  isEditable: z.boolean().describe('Plain text that is short enough to edit in place'),
  authorId: Id.describe('The person or agent that wrote this version'),
  authorName: z.string(),
  updatedAt: Timestamp,
};

export const AgentFile = z
  .object({
    id: Id,
    agentId: Id,
    kind: z.enum(['file', 'memory']),
    homeId: Id.nullable().describe('The DM or private channel outside which nobody sees it'),
    ...contentFields,
    can: z.object({ manage: z.boolean(), editText: z.boolean() }),
  })
  .meta({ id: 'AgentFile' });
export type AgentFile = z.infer<typeof AgentFile>;

export const FileVersion = z.object({ ...contentFields, restoredFrom: Count.nullable() });
export type FileVersion = z.infer<typeof FileVersion>;

export const FileMatch = Excerpt.extend({ file: AgentFile, page: Count });
export type FileMatch = z.infer<typeof FileMatch>;

export const AnswerSource = z.object({
  id: Id,
  answerId: Id.describe('A message, or a comment on a task'),
  fileId: Id,
  fileName: z.string(),
  page: Count,
});
export type AnswerSource = z.infer<typeof AnswerSource>;

export const FileName = line(limits.fileName).regex(
  /^[^\p{Cc}\p{Bidi_Control}/\\]*$/u,
  'A name has no slashes',
);
const FileText = text(limits.editableText);
const upload = { fields: z.object({}), maxBytes: limits.attachmentBytes };
const Ordinal = QueryNumber.pipe(z.number().min(1));

export const agentFileApi = {
  list: endpoint({
    method: 'GET',
    path: '/agents/{id}/files',
    summary: "The agent's files that you may see, the last changed first",
    query: pageQuery(Id),
    response: listOf(AgentFile).extend({ total: Count }),
  }),
  upload: endpoint({
    method: 'POST',
    path: '/agents/{id}/files',
    summary: 'Give the agent a file. A name that it already has becomes a new version of that file',
    upload,
    response: AgentFile,
    status: 201,
  }),
  create: endpoint({
    method: 'POST',
    path: '/agents/{id}/files/text',
    summary: 'Write a new text file',
    body: z.object({ fileName: FileName, text: FileText }),
    response: AgentFile,
    status: 201,
  }),
  search: endpoint({
    method: 'GET',
    path: '/agents/{id}/files/search',
    summary: 'The 20 best files whose name, or one passage, holds every word',
    query: z.object({ q: SearchText }),
    response: listOf(FileMatch),
  }),
  memories: endpoint({
    method: 'GET',
    path: '/agents/{id}/memory',
    summary: "The agent's shared memory, and those of your private conversations. Each is a file",
    response: listOf(AgentFile),
  }),
  remember: endpoint({
    method: 'POST',
    path: '/agents/{id}/memory',
    summary: "Add to the agent's shared memory",
    body: z.object({ text: text(limits.memoryText, 1) }),
    response: AgentFile,
  }),
  get: endpoint({ method: 'GET', path: '/agent-files/{id}', summary: 'One file', response: AgentFile }),
  rename: endpoint({
    method: 'PATCH',
    path: '/agent-files/{id}',
    summary: 'Rename a file',
    body: z.object({ fileName: FileName }),
    response: AgentFile,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/agent-files/{id}',
    summary: 'Delete a file, or clear a memory, with all its versions',
    response: Nothing,
  }),
  page: endpoint({
    method: 'GET',
    path: '/agent-files/{id}/text',
    summary: 'A page of the text that the agent reads',
    query: z.object({ page: Ordinal.default(1), version: Ordinal.optional() }),
    response: z.object({ text: z.string(), page: Count, pageCount: Count }),
  }),
  source: endpoint({
    method: 'GET',
    path: '/agent-files/{id}/source',
    summary: 'The whole of a text file, to edit',
    query: z.object({ version: Ordinal.optional() }),
    response: z.object({ text: z.string(), version: Count }),
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/agent-files/{id}/source',
    summary: 'Save an edit. Changes made since `baseVersion` are merged in, or it answers `file_changed`',
    body: z.object({ text: FileText, baseVersion: Count }),
    response: AgentFile,
  }),
  versions: endpoint({
    method: 'GET',
    path: '/agent-files/{id}/versions',
    summary: "A file's versions, newest first",
    response: listOf(FileVersion),
  }),
  replace: endpoint({
    method: 'POST',
    path: '/agent-files/{id}/versions',
    summary: "Upload a new version. The file keeps its name, and takes the upload's ending",
    upload,
    response: AgentFile,
    status: 201,
  }),
  restore: endpoint({
    method: 'POST',
    path: '/agent-files/{id}/restore',
    summary: 'Make an earlier version the newest',
    body: z.object({ version: Count }),
    response: AgentFile,
  }),
  channelSources: endpoint({
    method: 'GET',
    path: '/channels/{id}/sources',
    summary: "The files that agents' messages here drew on, as far as you may see them, newest first",
    query: pageQuery(Id),
    response: listOf(AnswerSource),
  }),
  taskSources: endpoint({
    method: 'GET',
    path: '/tasks/{id}/sources',
    summary: "The same for agents' comments on a task",
    query: pageQuery(Id),
    response: listOf(AnswerSource),
  }),
};
