import type { z } from 'zod';

/** Creates an array refinement that reports each item whose key repeats that of an earlier item. */
export function createUniquenessCheck<Item>(
  getKey: (item: Item) => string,
): (items: Item[], context: z.RefinementCtx) => void {
  return (items, context) => {
    const keys = items.map(getKey);
    keys.forEach((key, index) => {
      if (keys.indexOf(key) < index) {
        context.addIssue({
          code: 'custom',
          path: [index],
          message: `Duplicate item: key=${JSON.stringify(key)}`,
          params: { reason: 'duplicate_item' },
        });
      }
    });
  };
}
