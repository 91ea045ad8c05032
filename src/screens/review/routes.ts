import type { RouteDefinition } from '../../navigation/types';

declare module '../../navigation/types' {
  interface RouteParams {
    Review: { meetingId: string };
  }
}

export const reviewRoutes: RouteDefinition[] = [];
