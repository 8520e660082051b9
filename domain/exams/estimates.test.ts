import { estimateScore, formatEstimate } from './estimates';
import type { Exam, Skill } from './practiceTest';

function getEstimateText(exam: Exam, skill: Skill, correctCount: number, questionCount: number) {
  const estimate = estimateScore(exam, skill, { correctCount, questionCount });
  return estimate && formatEstimate(exam, estimate);
}

// Each row is a band with its fewest and most correct answers.
describe.each([
  ['9.0', [39, 40], [39, 40]],
  ['8.5', [37, 38], [37, 38]],
  ['8.0', [35, 36], [35, 36]],
  ['7.5', [32, 34], [33, 34]],
  ['7.0', [30, 31], [30, 32]],
  ['6.5', [26, 29], [27, 29]],
  ['6.0', [23, 25], [23, 26]],
  ['5.5', [18, 22], [19, 22]],
  ['5.0', [16, 17], [15, 18]],
  ['4.5', [13, 15], [13, 14]],
  ['4.0', [10, 12], [10, 12]],
  ['3.5', [8, 9], [8, 9]],
  ['3.0', [6, 7], [6, 7]],
  ['2.5', [4, 5], [4, 5]],
  ['0.0–2.0', [0, 3], [0, 3]],
])('IELTS band %s', (band, listeningCounts, readingCounts) => {
  it.each(listeningCounts)('is %i of 40 in listening', (correctCount) => {
    expect(getEstimateText('ielts', 'listening', correctCount, 40)).toBe(band);
  });

  it.each(readingCounts)('is %i of 40 in reading', (correctCount) => {
    expect(getEstimateText('ielts', 'reading', correctCount, 40)).toBe(band);
  });
});

it.each([
  ['ielts', 'reading', 7, 10, '6.0–7.0'],
  ['toefl', 'reading', 0, 50, '1.0–1.5'],
  ['toefl', 'reading', 35, 50, '4.0–5.0'],
  ['toefl', 'listening', 47, 47, '5.5–6.0'],
  ['sat', 'math', 0, 44, '200–230'],
  ['sat', 'math', 33, 44, '620–680'],
  ['sat', 'readingWriting', 54, 54, '770–800'],
] as const)(
  'estimates %s %s at %i of %i as the range %s',
  (exam, skill, correctCount, questionCount, expected) => {
    expect(getEstimateText(exam, skill, correctCount, questionCount)).toBe(expected);
  },
);

it('gives no writing score from the built sentences alone', () => {
  expect(getEstimateText('toefl', 'writing', 10, 10)).toBeNull();
});

it('gives no estimate from fewer than 5 questions', () => {
  expect(getEstimateText('ielts', 'reading', 2, 4)).toBeNull();
});
