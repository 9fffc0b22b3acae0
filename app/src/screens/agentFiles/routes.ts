import { defineRoutes } from '@/navigation/types';

export const agentFilesRoutes = defineRoutes({});
