import { defineRoutes } from '@/navigation/types';

export const computersRoutes = defineRoutes({});
