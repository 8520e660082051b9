import { postDraftSchema, type PostDraft } from '@garaa/domain/feed/post';
import { createId } from '../../api/core/ids';
import { useStoredValue, type StoredValue } from '../core/useStoredValue';

export type DraftContent = Omit<PostDraft, 'id'>;

export const EMPTY_CONTENT: DraftContent = { text: '', clubId: null, photo: null };

/**
 * Each revision gets its own id. A retry of one revision makes one post, and a later revision is
 * never mistaken for an earlier one that was committed without an acknowledgement.
 */
export function reviseDraft(content: DraftContent, changes: Partial<DraftContent>): PostDraft {
  return { ...content, ...changes, id: createId() };
}

export function useStoredPostDraft(): StoredValue<PostDraft> {
  return useStoredValue('postDraft', postDraftSchema);
}
