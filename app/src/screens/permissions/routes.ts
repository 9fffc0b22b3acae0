import { defineRoutes } from '@/navigation/types';

export const permissionsRoutes = defineRoutes({});
