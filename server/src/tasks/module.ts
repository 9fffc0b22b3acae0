import { taskApi } from '@aiteam/contract/tasks';
import { seatRemoved } from '../channels/seats';
import { memberLeft } from '../members/service';
import { command, route, type Module } from '../platform/module';
import { countTasks, getBoard, getTask, listTaskEvents, listTasks } from './queries';
import { commentOnTask, createTask, deleteTask, updateTask } from './service';
import { unassignFormerMember, unassignWhereUnseen } from './unassign';

export const tasksModule: Module = {
  routes: [
    route(taskApi.list, ({ ctx, actor, params, query }) => listTasks(ctx, actor, params.id, query)),
    route(taskApi.board, ({ ctx, actor, params, query }) => getBoard(ctx, actor, params.id, query)),
    route(taskApi.counts, ({ ctx, actor, params, query }) => countTasks(ctx, actor, params.id, query)),
    route(taskApi.create, ({ ctx, actor, params, body }) => createTask(ctx, actor, params.id, body)),
    route(taskApi.get, ({ ctx, actor, params }) => getTask(ctx, actor, params.id)),
    route(taskApi.update, ({ ctx, actor, params, body }) => updateTask(ctx, actor, params.id, body)),
    command(taskApi.delete, ({ ctx, actor, params }) => deleteTask(ctx, actor, params.id)),
    route(taskApi.events, ({ ctx, actor, params, query }) => listTaskEvents(ctx, actor, params.id, query)),
    route(taskApi.comment, ({ ctx, actor, params, body }) => commentOnTask(ctx, actor, params.id, body.text)),
  ],
  listeners: [memberLeft.on(unassignFormerMember), seatRemoved.on(unassignWhereUnseen)],
};
