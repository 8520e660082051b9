import type { Area } from '../core/area';
import { getEditableTest } from './getEditableTest';
import { getTestReview } from './getTestReview';
import { saveTest } from './saveTest';
import { submitTest } from './submitTest';

export const examsArea: Area = {
  callables: [submitTest, getTestReview, getEditableTest, saveTest],
};
