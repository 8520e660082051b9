import { QUESTIONS } from '../../test/helpers/examBuilders';
import { gradeAnswer } from './answers';
import { findNumberError, matchesNumber } from './numberAnswer';
import { countWords } from './words';

describe('a typed text answer', () => {
  it.each([
    ['another case', 'City CENTRE'],
    ['surrounding spaces', '  city centre '],
    ['a doubled or non-breaking space', 'city \u00A0centre'],
    ['the listed US spelling', 'city center'],
  ])('is correct with %s', (_name, answer) => {
    expect(gradeAnswer(QUESTIONS.text, answer)).toBe(true);
  });

  it.each([
    ['a misspelling', 'city senter'],
    ['more words than the limit', 'the city centre'],
    ['no text', ''],
  ])('is wrong with %s', (_name, answer) => {
    expect(gradeAnswer(QUESTIONS.text, answer)).toBe(false);
  });

  it('is correct with a typographic apostrophe', () => {
    expect(gradeAnswer({ ...QUESTIONS.text, acceptedAnswers: ["o'clock"] }, 'o’clock')).toBe(true);
  });

  it('counts a hyphenated word once', () => {
    expect(countWords('well-known author')).toBe(2);
  });
});

describe('a typed number', () => {
  it.each([
    ['7/2', '7/2'],
    ['14/4', '7/2'],
    ['3.5', '7/2'],
    ['3.50', '7/2'],
    [' 7 / 2 ', '3.5'],
    ['.6666', '2/3'],
    ['.6667', '2/3'],
    ['0.666', '2/3'],
    ['0.667', '2/3'],
    ['-.6667', '-2/3'],
    ['−0.666', '-2/3'],
    ['33.33', '100/3'],
    ['-0', '0'],
  ])('accepts %j for %s', (typed, expected) => {
    expect(matchesNumber(typed, expected)).toBe(true);
  });

  it.each([
    ['0.66', '2/3'],
    ['0.67', '2/3'],
    ['.667', '2/3'],
    ['00.67', '2/3'],
    ['0.668', '2/3'],
    ['0.6667', '2/3'],
    ['-0.67', '-2/3'],
    ['0.334', '1/3'],
    ['-3.5', '7/2'],
    ['3 1/2', '7/2'],
    ['3.500', '7/3'],
    ['350/100', '7/2'],
    ['0/0', '0'],
    ['', '0'],
    ['.', '0'],
  ])('refuses %j for %s', (typed, expected) => {
    expect(matchesNumber(typed, expected)).toBe(false);
  });

  it.each([
    ['12345', null],
    ['-12345', null],
    ['123456', 'tooLong'],
    ['-123456', 'tooLong'],
    ['3,5', 'malformed'],
    ['$12', 'malformed'],
  ])('reports %j as %s', (typed, expectedError) => {
    expect(findNumberError(typed)).toBe(expectedError);
  });
});

describe('a completed word', () => {
  it.each([
    ['ers', true],
    ['Layers', true],
    ['er', false],
  ])('grades %j as %s', (answer, isCorrect) => {
    expect(gradeAnswer(QUESTIONS.wordCompletion, answer)).toBe(isCorrect);
  });
});

describe('a built sentence', () => {
  it.each([
    ['2 1 0', true],
    ['2 0 1', false],
    ['2 1 0 3', false],
    ['9 x', false],
  ])('grades the tile indexes %j as %s', (answer, isCorrect) => {
    expect(gradeAnswer(QUESTIONS.sentenceBuilding, answer)).toBe(isCorrect);
  });
});

it.each(['writing', 'speaking'] as const)('never grades %s', (type) => {
  expect(gradeAnswer(QUESTIONS[type], 'Model answer')).toBeNull();
});
