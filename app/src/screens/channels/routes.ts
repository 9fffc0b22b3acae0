import { defineRoutes } from '@/navigation/types';

export const channelsRoutes = defineRoutes({});
