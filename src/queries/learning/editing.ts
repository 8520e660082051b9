import {
  moveOutlineItemContract,
  publishOutlineItemContract,
  saveChapterContract,
  saveCourseContract,
  saveLessonContract,
} from '@garaa/domain/learning/editing';
import { useNewId } from '../core/useNewId';
import { LESSONS_KEY } from './courses';
import { useCallableMutation, type CallableMutation } from './useCallableMutation';

/** The id of the edited item, or a new id that stays the same across retries. */
export function useItemId(storedId: string | undefined): string {
  const newId = useNewId();
  return storedId ?? newId;
}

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
