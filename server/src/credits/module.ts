import { creditApi } from '@aiteam/contract/credits';
import { wholeList } from '../platform/lists';
import { route, type Module } from '../platform/module';
import { workspaceCreated } from '../workspaces/service';
import { book, getCredits, listLedger, setFloor } from './service';
import { listPacks, purchase } from './store';

const WELCOME_CREDITS = 1000;

export const creditsModule: Module = {
  routes: [
    route(creditApi.get, ({ ctx, actor, params }) => getCredits(ctx, actor, params.id)),
    route(creditApi.setFloor, ({ ctx, actor, params, body }) => setFloor(ctx, actor, params.id, body.floor)),
    route(creditApi.ledger, ({ ctx, actor, params, query }) => listLedger(ctx, actor, params.id, query)),
    route(creditApi.packs, () => wholeList(listPacks())),
    route(creditApi.purchase, ({ ctx, actor, params, body }) => purchase(ctx, actor, params.id, body)),
  ],
  listeners: [
    workspaceCreated.on((ctx, { workspaceId, creator }) =>
      book(ctx, {
        workspaceId,
        delta: WELCOME_CREDITS,
        reason: 'welcome',
        onceKey: workspaceId,
        memberId: creator.id,
      }),
    ),
  ],
};
