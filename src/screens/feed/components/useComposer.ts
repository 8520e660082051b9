import {
  getPhotoAspectRatio,
  isDraftEmpty,
  postFormSchema,
  type PostDraft,
} from '@garaa/domain/feed/post';
import { useZodForm, type ZodForm } from '../../../components/form/useZodForm';
import { showErrorToast } from '../../../components/toast';
import { useServices } from '../../../context/ServicesContext';
import { useStableCallback } from '../../../queries/core/useStableCallback';
import {
  reviseDraft,
  useStoredPostDraft,
  type DraftContent,
} from '../../../queries/feed/postDraft';
import { useCreatePostMutation } from '../../../queries/feed/posts';
import { useMediaUpload } from '../../../queries/media/useMediaUpload';

interface Composer {
  form: ZodForm<PostDraft>;
  /** Updates the form and the draft on the phone. */
  changeDraft: (changes: Partial<DraftContent>) => void;
  discardDraft: () => void;
  uploadProgress: number | null;
}

export function useComposer(initialDraft: PostDraft, onPublished: () => void): Composer {
  const { fileStore, crashReporter } = useServices();
  const { setValue: storeDraft } = useStoredPostDraft();
  const { uploadFile, progress } = useMediaUpload('post');
  const { mutateAsync: createPost } = useCreatePostMutation();
  const form: ZodForm<PostDraft> = useZodForm({
    schema: postFormSchema,
    initialValues: initialDraft,
    async onSubmit({ id, text, clubId }) {
      // Parsing copies the photo, and a repeated upload keeps its key only for the same object.
      const { photo } = form.values;
      const photoKey = photo && (await uploadFile(photo));
      const photoAspectRatio = photo && getPhotoAspectRatio(photo);
      await createPost({ id, text, clubId, photoKey, photoAspectRatio });
      discardDraft();
      onPublished();
    },
  });

  function releasePhoto(): void {
    const { photo } = form.values;
    if (photo) fileStore.release(photo).catch((error) => crashReporter.reportError(error));
  }

  function discardDraft(): void {
    storeDraft(null).catch(showErrorToast);
    releasePhoto();
  }

  const changeDraft = useStableCallback((changes: Partial<DraftContent>) => {
    const draft = reviseDraft(form.values, changes);
    if (draft.photo !== form.values.photo) releasePhoto();
    void form.setValues(draft);
    storeDraft(isDraftEmpty(draft) ? null : draft).catch(showErrorToast);
  });

  return { form, changeDraft, discardDraft, uploadProgress: progress };
}
