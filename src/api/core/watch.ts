import { getBackoffMs } from '@garaa/domain/common/async';
import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';
import { parseDocument } from './documents';

/** Starts a listener and returns the function that stops it. */
export type Watch<Data> = (
  onData: (data: Data) => void,
  onError: (error: unknown) => void,
) => () => void;

/** Restarts `watch` with exponential back-off after each error, which it still reports. */
export function withResubscription<Data>(watch: Watch<Data>): Watch<Data> {
  return (onData, onError) => {
    let failureCount = 0;
    let stop = startListener();

    function startListener(): () => void {
      return watch(
        (data) => {
          failureCount = 0;
          onData(data);
        },
        (error) => {
          stop();
          failureCount += 1;
          const timer = setTimeout(() => {
            stop = startListener();
          }, getBackoffMs(failureCount));
          stop = () => clearTimeout(timer);
          onError(error);
        },
      );
    }

    return () => stop();
  };
}

/** Emits only snapshots that the server has confirmed; a cached one may be falsely empty. */
function watchServerSnapshots<Snapshot extends Pick<QuerySnapshot, 'metadata'>, Data>(
  watch: Watch<Snapshot>,
  parseSnapshot: (snapshot: Snapshot) => Data,
): Watch<Data> {
  return withResubscription((onData, onError) =>
    watch((snapshot) => {
      if (snapshot.metadata.fromCache) return;
      try {
        onData(parseSnapshot(snapshot));
      } catch (error) {
        onError(error);
      }
    }, onError),
  );
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function watchSnapshots<Data>(
  query: Query,
  parseSnapshot: (snapshot: QuerySnapshot) => Data,
): Watch<Data> {
  return watchServerSnapshots<QuerySnapshot, Data>(
    (onNext, onError) => onSnapshot(query, LISTEN_OPTIONS, onNext, onError),
    parseSnapshot,
  );
}

export function watchDocuments<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
): Watch<z.output<Schema>[]> {
  return watchSnapshots(query, ({ docs }) =>
    docs.map((snapshot) => parseDocument(snapshot, schema)),
  );
}

/** Emits null while the document does not exist. */
export function watchDocument<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
): Watch<z.output<Schema> | null> {
  return watchServerSnapshots<DocumentSnapshot, z.output<Schema> | null>(
    (onNext, onError) => onSnapshot(reference, LISTEN_OPTIONS, onNext, onError),
    (snapshot) => (snapshot.exists() ? parseDocument(snapshot, schema) : null),
  );
}
