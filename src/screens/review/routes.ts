import type { RouteDefinition } from '../../navigation/types';
import { MinutesScreen } from './MinutesScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Review: { meetingId: string };
  }
}

export const reviewRoutes: RouteDefinition[] = [
  { name: 'Review', component: MinutesScreen, titleKey: 'review.title', path: 'meetings/:meetingId/review' },
];
