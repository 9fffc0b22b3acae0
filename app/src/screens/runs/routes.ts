import { defineRoutes } from '@/navigation/types';

export const runsRoutes = defineRoutes({});
