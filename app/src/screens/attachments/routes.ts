import { defineRoutes } from '@/navigation/types';

export const attachmentsRoutes = defineRoutes({});
