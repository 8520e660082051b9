import { buildMediaKey, type LocalFile, type MediaPurpose } from '@garaa/domain/media/media';
import { useState } from 'react';
import { createId } from '../../api/core/ids';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { UPLOAD_TIMEOUT_MS } from '../../services/createHttpMediaStore';
import { useAppMutation } from '../core/useAppMutation';

export interface MediaUpload {
  /** Resolves with the media key. A retry of the same `file` object reuses its key. */
  uploadFile: (file: LocalFile) => Promise<string>;
  /** From 0 to 1 during an upload, and otherwise null. */
  progress: number | null;
}

export function useMediaUpload(purpose: MediaPurpose): MediaUpload {
  const { mediaStore } = useServices();
  const user = useCurrentUser();
  const [keysByFile] = useState(() => new WeakMap<LocalFile, string>());
  const [progress, setProgress] = useState(0);
  const { mutateAsync, isPending } = useAppMutation({
    mutationFn: (file: LocalFile) => {
      const key = keysByFile.get(file) ?? buildMediaKey(user.id, purpose, createId());
      keysByFile.set(file, key);
      setProgress(0);
      return mediaStore.upload(file, key, setProgress);
    },
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
  return { uploadFile: mutateAsync, progress: isPending ? progress : null };
}
