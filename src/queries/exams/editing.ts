import { withTimeout } from '@garaa/domain/common/async';
import {
  getEditableTestContract,
  saveTestContract,
  type EditableTest,
} from '@garaa/domain/exams/editing';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { invokeCallable } from '../../api/core/callables';
import { REQUEST_TIMEOUT_MS } from '../../api/core/documents';
import { useServices } from '../../context/ServicesContext';
import { useCallableMutation, type CallableMutation } from '../core/useCallableMutation';
import { LESSONS_KEY } from '../learning/courses';

/** Read once for each opening of the form and never stored, because it holds the keys. */
export function useEditableTestQuery(lessonId: string): UseQueryResult<EditableTest> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: ['editableTest', lessonId],
    queryFn: () =>
      withTimeout(
        invokeCallable(firebase, getEditableTestContract, { lessonId }),
        REQUEST_TIMEOUT_MS,
      ),
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useSaveTestMutation(): CallableMutation<typeof saveTestContract> {
  return useCallableMutation(saveTestContract, [LESSONS_KEY]);
}
