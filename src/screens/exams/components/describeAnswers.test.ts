import { describeAnswers } from './describeAnswers';

const GAP = { type: 'wordCompletion', prefix: 'wh', missingLetterCount: 2, answer: 'en' };

it.each([
  ['at', 'what'],
  ['where', 'where'],
])('shows "%s" typed for wh__ as "%s"', (answer, actual) => {
  expect(describeAnswers(GAP, answer)).toEqual({ actual, expected: ['when'] });
});

it('puts no space before the punctuation that ends a built sentence', () => {
  const question = {
    type: 'sentenceBuilding',
    tiles: ['it', 'is', 'where'],
    suffix: '?',
    acceptedAnswers: ['where is it'],
  };
  expect(describeAnswers(question, '2 0 1')).toEqual({
    actual: 'where it is?',
    expected: ['where is it?'],
  });
});
