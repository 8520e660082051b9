import { z } from 'zod';

const modeSchema = z.object({ order: z.string().optional(), arrayConfig: z.string().optional() });
export const indexFieldSchema = z.object({ fieldPath: z.string(), ...modeSchema.shape });

const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: z.string(),
  fields: z.array(indexFieldSchema),
});
export type Index = z.infer<typeof indexSchema>;

/** The content of firestore.indexes.json. */
export const indexFileSchema = z.object({
  indexes: z.array(indexSchema),
  fieldOverrides: z.array(
    z.object({
      collectionGroup: z.string(),
      fieldPath: z.string(),
      indexes: z.array(modeSchema.extend({ queryScope: z.string().default('COLLECTION') })),
    }),
  ),
});
export type IndexFile = z.infer<typeof indexFileSchema>;

/** Equal for interchangeable indexes: the filtered fields before the last may be in any order. */
function getIndexKey({ collectionGroup, queryScope, fields }: Index): string {
  const fieldKeys = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath}:${order ?? arrayConfig}`);
  return [collectionGroup, queryScope, ...fieldKeys.slice(0, -1).sort(), fieldKeys.at(-1)].join();
}

/** The entries of `usedIndexes` that `indexFile` does not declare. */
export function findMissingIndexes(usedIndexes: Index[], indexFile: IndexFile): Index[] {
  const singleFieldIndexes = indexFile.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  const declaredKeys = new Set([...indexFile.indexes, ...singleFieldIndexes].map(getIndexKey));
  return usedIndexes.filter((index) => !declaredKeys.has(getIndexKey(index)));
}
