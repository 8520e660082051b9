import type { z } from 'zod';
import type { AccountStorage } from '../../src/storage/accountStorage';

/** For code that runs in Node, where AsyncStorage does not exist. */
export class MemoryAccountStorage implements AccountStorage {
  readonly jsonByKey = new Map<string, string>();

  async read<Schema extends z.ZodType>(
    key: string,
    schema: Schema,
  ): Promise<z.output<Schema> | null> {
    const json = this.jsonByKey.get(key);
    return json === undefined ? null : schema.parse(JSON.parse(json));
  }

  async write(key: string, value: unknown): Promise<void> {
    this.jsonByKey.set(key, JSON.stringify(value));
  }

  async remove(key: string): Promise<void> {
    this.jsonByKey.delete(key);
  }

  async listKeys(prefix: string): Promise<string[]> {
    return [...this.jsonByKey.keys()].filter((key) => key.startsWith(prefix));
  }
}
