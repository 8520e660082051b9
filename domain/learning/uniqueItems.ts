import type { z } from 'zod';

/** The indexes of the keys that repeat an earlier key. A blank key is missing, not repeated. */
export function findDuplicateIndexes(keys: string[]): number[] {
  return keys.flatMap((key, index) => (key !== '' && keys.indexOf(key) < index ? [index] : []));
}

/** Creates an array refinement that reports each item whose key repeats that of an earlier item. */
export function createUniquenessCheck<Item>(
  getKey: (item: Item) => string,
): (items: Item[], context: z.RefinementCtx) => void {
  return (items, context) => {
    const keys = items.map(getKey);
    for (const index of findDuplicateIndexes(keys)) {
      context.addIssue({
        code: 'custom',
        path: [index],
        message: 'duplicate_item',
        params: { description: `Duplicate item: key=${JSON.stringify(keys[index])}` },
      });
    }
  };
}
