import type { RouteDefinition } from '../../navigation/defineRoute';

export type LearnParamList = {
  /** The Learn tab's screen, for an employer, whose tab bar shows the console instead. */
  Courses: undefined;
  Course: { courseId: string };
  AccessRequests: undefined;
};

export const LEARN_ROUTES: RouteDefinition[] = [];
