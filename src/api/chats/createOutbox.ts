import { Outbox } from '@garaa/domain/chats/Outbox';
import { outboxEntrySchema, type OutboxStorage } from '@garaa/domain/chats/outboxEntry';
import { AppError } from '@garaa/domain/common/errors';
import type { AppServices, FileStore } from '../../services/types';
import type { AccountStorage } from '../../storage/accountStorage';
import { createOutboxTransport, type TransportServices } from './createOutboxTransport';

const KEY_PREFIX = 'outbox:';

/** One key per message, so that a corrupt value or a full disk affects no other message. */
function createOutboxStorage(storage: AccountStorage, fileStore: FileStore): OutboxStorage {
  return {
    async list() {
      const keys = await storage.listKeys(KEY_PREFIX);
      const entries = await Promise.all(keys.map((key) => storage.read(key, outboxEntrySchema)));
      return entries.filter((entry) => entry !== null);
    },
    save: (entry) => storage.write(KEY_PREFIX + entry.id, entry),
    async remove({ id, photo }) {
      await storage.remove(KEY_PREFIX + id);
      if (photo) await fileStore.release(photo);
    },
    retainPhoto: (photo) =>
      fileStore.retain(photo).catch((error: unknown) => {
        throw new AppError('storage_full', `Cannot retain the photo: ${String(error)}`);
      }),
  };
}

export function createOutbox(
  userId: string,
  storage: AccountStorage,
  services: TransportServices & Pick<AppServices, 'fileStore'>,
): Outbox {
  return new Outbox({
    storage: createOutboxStorage(storage, services.fileStore),
    transport: createOutboxTransport(userId, services),
    reportError: (error) => services.crashReporter.reportError(error),
  });
}
