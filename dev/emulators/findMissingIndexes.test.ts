import { findMissingIndexes } from './findMissingIndexes';

const buildAscendingField = (fieldPath) => ({ fieldPath, order: 'ASCENDING' });
const buildDescendingField = (fieldPath) => ({ fieldPath, order: 'DESCENDING' });
const buildIndex = (fields, queryScope = 'COLLECTION') => ({
  collectionGroup: 'posts',
  queryScope,
  fields,
});

const indexFile = {
  indexes: [
    buildIndex([
      buildAscendingField('clubId'),
      buildAscendingField('authorId'),
      buildDescendingField('createdAt'),
    ]),
  ],
  fieldOverrides: [
    {
      collectionGroup: 'posts',
      fieldPath: 'authorId',
      indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
    },
  ],
};

test('accepts filtered fields in another order', () => {
  const index = buildIndex([
    buildAscendingField('authorId'),
    buildAscendingField('clubId'),
    buildDescendingField('createdAt'),
  ]);
  expect(findMissingIndexes([index], indexFile)).toEqual([]);
});

test('accepts a collection group query that a field override covers', () => {
  const index = buildIndex([buildAscendingField('authorId')], 'COLLECTION_GROUP');
  expect(findMissingIndexes([index], indexFile)).toEqual([]);
});

test('reports a sort in the other direction', () => {
  const index = buildIndex([
    buildAscendingField('clubId'),
    buildAscendingField('authorId'),
    buildAscendingField('createdAt'),
  ]);
  expect(findMissingIndexes([index], indexFile)).toEqual([index]);
});

test('reports a query with fewer filters than the declared index', () => {
  const index = buildIndex([buildAscendingField('clubId'), buildDescendingField('createdAt')]);
  expect(findMissingIndexes([index], indexFile)).toEqual([index]);
});

test('reports a collection group query on a field without an override', () => {
  const index = buildIndex([buildAscendingField('clubId')], 'COLLECTION_GROUP');
  expect(findMissingIndexes([index], indexFile)).toEqual([index]);
});
