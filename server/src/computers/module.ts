import { approvalApi } from '@aiteam/contract/approvals';
import { computerApi } from '@aiteam/contract/computers';
import { agentChanged } from '../agents/hooks';
import { wholeList } from '../platform/lists';
import { command, route, type Module } from '../platform/module';
import { agentActivityChanged } from '../runs/hooks';
import { accountDeleted } from '../users/service';
import { decideApproval, listApprovals } from './approvals';
import { checkAttachment, revoke, unlinkComputer } from './attachment';
import { serveConnectors } from './connections';
import { answerCode, answeringMachine, confirmMachine, issueCode } from './pairing';
import { computerOfAgent, listComputers } from './queries';
import { endAbandonedSteps } from './steps';

export const computersModule: Module = {
  routes: [
    route(computerApi.list, ({ ctx, actor }) => listComputers(ctx, actor).then(wholeList)),
    route(computerApi.pairingCode, ({ ctx, actor }) => issueCode(ctx, actor)),
    route(computerApi.pair, ({ ctx, request, body }) => answerCode(ctx, request.ip, body)),
    route(computerApi.pairing, async ({ ctx, actor, params }) => ({
      machine: await answeringMachine(ctx, actor, params.id),
    })),
    route(computerApi.confirm, ({ ctx, actor, params }) => confirmMachine(ctx, actor, params.id)),
    command(computerApi.unlink, ({ ctx, actor, params }) => unlinkComputer(ctx, actor, params.id)),
    route(computerApi.ofAgent, async ({ ctx, actor, params }) => ({
      computer: await computerOfAgent(ctx, actor, params.id),
    })),
    route(approvalApi.list, ({ ctx, actor, params }) => listApprovals(ctx, actor, params.id).then(wholeList)),
    command(approvalApi.decide, ({ ctx, actor, params, body }) =>
      decideApproval(ctx, actor, params.id, body.state),
    ),
  ],
  listeners: [
    agentChanged.on(checkAttachment),
    agentActivityChanged.on(endAbandonedSteps),
    accountDeleted.on(async (ctx, person) => void (await revoke(ctx, person))),
  ],
  start: serveConnectors,
};
