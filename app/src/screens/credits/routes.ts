import { defineRoutes } from '@/navigation/types';

export const creditsRoutes = defineRoutes({});
