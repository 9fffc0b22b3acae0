import { templateApi } from '@aiteam/contract/templates';
import { wholeList } from '../platform/lists';
import { route, type Module } from '../platform/module';
import { listTemplates } from './templates';

export const catalogModule: Module = {
  routes: [route(templateApi.list, ({ query }) => wholeList(listTemplates(query.locale)))],
};
