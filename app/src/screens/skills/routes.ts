import { defineRoutes } from '@/navigation/types';

export const skillsRoutes = defineRoutes({});
