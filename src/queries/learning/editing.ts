import {
  moveOutlineItemContract,
  publishOutlineItemContract,
  saveChapterContract,
  saveCourseContract,
  saveLessonContract,
} from '@garaa/domain/learning/editing';
import { useCallableMutation, type CallableMutation } from '../core/useCallableMutation';
import { LESSONS_KEY } from './courses';

export function useSaveCourseMutation(): CallableMutation<typeof saveCourseContract> {
  return useCallableMutation(saveCourseContract);
}

export function useSaveChapterMutation(): CallableMutation<typeof saveChapterContract> {
  return useCallableMutation(saveChapterContract, [LESSONS_KEY]);
}

export function useSaveLessonMutation(): CallableMutation<typeof saveLessonContract> {
  return useCallableMutation(saveLessonContract, [LESSONS_KEY]);
}

export function useMoveItemMutation(): CallableMutation<typeof moveOutlineItemContract> {
  return useCallableMutation(moveOutlineItemContract, [LESSONS_KEY]);
}

export function usePublishItemMutation(): CallableMutation<typeof publishOutlineItemContract> {
  return useCallableMutation(publishOutlineItemContract, [LESSONS_KEY]);
}
