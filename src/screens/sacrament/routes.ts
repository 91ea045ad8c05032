import type { RouteDefinition } from '../../navigation/types';

declare module '../../navigation/types' {
  interface RouteParams {
    SacramentPlanner: undefined;
  }
}

export const sacramentRoutes: RouteDefinition[] = [];
