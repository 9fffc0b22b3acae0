import * as z from 'zod';
import { endpoint } from './endpoint';
import { Id, listOf, pageQuery, Timestamp } from './fields';
import { Message } from './messages';

const Saved = z.object({ saved: z.boolean() });

export const savedApi = {
  list: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/saved',
    summary: 'Your saved messages, the latest save first',
    query: pageQuery(Id),
    response: listOf(z.object({ message: Message, savedAt: Timestamp })),
  }),
  ids: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/saved/ids',
    summary: 'The ids of all your saved messages',
    response: listOf(Id),
  }),
  save: endpoint({
    method: 'PUT',
    path: '/messages/{id}/save',
    summary: 'Save or unsave a message',
    body: Saved,
    response: Saved,
  }),
};
