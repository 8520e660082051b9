import type { Peer } from '@garaa/domain/chats/conversation';
import { MAX_MESSAGE_LENGTH } from '@garaa/domain/chats/message';
import { normalizeText } from '@garaa/domain/common/fields';
import type { LocalPhoto } from '@garaa/domain/media/media';
import { useRef, useState } from 'react';
import { z } from 'zod';
import { createId } from '../../api/core/ids';
import { useOutbox } from '../../context/OutboxContext';
import { useServices } from '../../context/ServicesContext';
import { useStoredValue } from '../core/useStoredValue';

const draftSchema = z.string();

export interface ComposerState {
  text: string;
  photo: LocalPhoto | null;
  /** The failure of the latest pick or send. */
  error: unknown;
  isTooLong: boolean;
  canSend: boolean;
  setText: (text: string) => void;
  pickPhoto: () => Promise<void>;
  removePhoto: () => void;
  sendDraft: () => Promise<void>;
}

/** The draft of a conversation. Nothing leaves it until the outbox has stored it. */
export function useComposer(peer: Peer, vacancyId: string | null): ComposerState {
  const outbox = useOutbox();
  const { photoPicker } = useServices();
  const draft = useStoredValue(`chatDraft:${peer.id}`, draftSchema);
  // The input needs each keystroke in the same render; the stored value follows a tick later.
  const [typedText, setTypedText] = useState<string>();
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const [error, setError] = useState<unknown>(null);
  const isSendingRef = useRef(false);
  const latestTextRef = useRef<string>(undefined);

  const text = typedText ?? draft.value ?? '';
  const messageText = normalizeText(text);
  const isTooLong = messageText.length > MAX_MESSAGE_LENGTH;
  const canSend = !isTooLong && (messageText !== '' || photo !== null);

  function setText(nextText: string): void {
    latestTextRef.current = nextText;
    setTypedText(nextText);
    draft.setValue(nextText || null).catch(setError);
  }

  async function pickPhoto(): Promise<void> {
    setError(null);
    try {
      setPhoto((await photoPicker.pickPhoto()) ?? photo);
    } catch (pickError) {
      setError(pickError);
    }
  }

  async function sendDraft(): Promise<void> {
    if (!canSend || isSendingRef.current) return;
    isSendingRef.current = true;
    setError(null);
    try {
      if (photo) await outbox.enqueue({ id: createId(), peer, vacancyId, text: null, photo });
      setPhoto(null);
      if (messageText === '') return;
      await outbox.enqueue({ id: createId(), peer, vacancyId, text: messageText, photo: null });
      // Keeps what was typed while the message was being stored.
      setText((latestTextRef.current ?? text).replace(text, ''));
    } catch (enqueueError) {
      setError(enqueueError);
    } finally {
      isSendingRef.current = false;
    }
  }

  const removePhoto = (): void => setPhoto(null);
  return { text, photo, error, isTooLong, canSend, setText, pickPhoto, removePhoto, sendDraft };
}
