import { clusterPins } from './clusterPins';

const square = { id: 'square', lat: 47.9187, lng: 106.9176 };
const university = { id: 'university', lat: 47.923, lng: 106.921 };

test('joins pins 500 m apart at city zoom', () => {
  expect(clusterPins([square, university], 11).map(({ pinIds }) => pinIds)).toEqual([
    ['square', 'university'],
  ]);
});

test('separates pins 500 m apart at neighbourhood zoom', () => {
  expect(clusterPins([square, university], 14).map(({ pinIds }) => pinIds)).toEqual([
    ['square'],
    ['university'],
  ]);
});
