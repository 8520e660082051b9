import { findMissingIndexes } from './findMissingIndexes';

const ascending = (fieldPath) => ({ fieldPath, order: 'ASCENDING' });
const descending = (fieldPath) => ({ fieldPath, order: 'DESCENDING' });
const buildIndex = (fields, queryScope = 'COLLECTION') => ({
  collectionGroup: 'posts',
  queryScope,
  fields,
});

const indexFile = {
  indexes: [buildIndex([ascending('clubId'), ascending('authorId'), descending('createdAt')])],
  fieldOverrides: [
    {
      collectionGroup: 'posts',
      fieldPath: 'authorId',
      indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
    },
  ],
};

test('accepts filtered fields in another order', () => {
  const index = buildIndex([ascending('authorId'), ascending('clubId'), descending('createdAt')]);
  expect(findMissingIndexes([index], indexFile)).toEqual([]);
});

test('accepts a collection group query that a field override covers', () => {
  const index = buildIndex([ascending('authorId')], 'COLLECTION_GROUP');
  expect(findMissingIndexes([index], indexFile)).toEqual([]);
});

test('reports a sort in the other direction', () => {
  const index = buildIndex([ascending('clubId'), ascending('authorId'), ascending('createdAt')]);
  expect(findMissingIndexes([index], indexFile)).toEqual([index]);
});

test('reports a query with fewer filters than the declared index', () => {
  const index = buildIndex([ascending('clubId'), descending('createdAt')]);
  expect(findMissingIndexes([index], indexFile)).toEqual([index]);
});

test('reports a collection group query on a field without an override', () => {
  const index = buildIndex([ascending('clubId')], 'COLLECTION_GROUP');
  expect(findMissingIndexes([index], indexFile)).toEqual([index]);
});
