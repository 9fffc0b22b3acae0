import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Id, listOf, Nothing, pageQuery } from './fields';
import { Message } from './messages';

const Following = z.object({ following: z.boolean() });

export const threadApi = {
  list: endpoint({
    method: 'GET',
    path: '/channels/{id}/threads',
    summary: "A channel's threads, the one with the latest reply first",
    query: pageQuery(Id),
    response: listOf(Following.extend({ message: Message })),
  }),
  following: endpoint({
    method: 'GET',
    path: '/messages/{id}/follow',
    summary: 'Whether you follow a thread',
    response: Following,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/messages/{id}/read',
    summary: "Mark a thread's replies read up to this `seq`, which takes them off its channel's unread count",
    body: z.object({ seq: Count }),
    response: Nothing,
  }),
  follow: endpoint({
    method: 'PUT',
    path: '/messages/{id}/follow',
    summary: 'Follow or unfollow a thread',
    body: Following,
    response: Following,
  }),
};
