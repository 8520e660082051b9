import {
  buildChoices,
  buildPracticeTest,
  buildSection,
  QUESTIONS,
} from '../../test/helpers/examBuilders';
import type { PracticeTest } from './practiceTest';
import { getOverallEstimate, getScoreChange, scoreTest } from './scoring';

function scoreFirst(test: PracticeTest, correctCount: number, previousResults = []) {
  const entries = Array.from({ length: correctCount }, (_, index) => [`0-${index}`, 'north']);
  return scoreTest(test, { skill: null, answers: Object.fromEntries(entries) }, previousResults);
}

function buildReadingTest(questionCount: number) {
  return buildPracticeTest([buildSection(buildChoices(questionCount))]);
}

const TWO_SKILL_TEST = buildPracticeTest([
  buildSection(buildChoices(2), { skill: 'listening' }),
  buildSection([QUESTIONS.choice, QUESTIONS.text, QUESTIONS.writing]),
]);
const ANSWERS = { '0-0': 'north', '1-0': 'south', '1-1': 'city centre' };

describe('scoreTest', () => {
  it('counts correct answers by question type', () => {
    expect(scoreTest(TWO_SKILL_TEST, { skill: null, answers: ANSWERS }).types).toEqual([
      { type: 'choice', correctCount: 1, questionCount: 3 },
      { type: 'text', correctCount: 1, questionCount: 1 },
    ]);
  });

  it('scores only the chosen skill', () => {
    expect(scoreTest(TWO_SKILL_TEST, { skill: 'reading', answers: ANSWERS }).skills).toMatchObject([
      { skill: 'reading', correctCount: 1, questionCount: 2, selfAssessedCount: 1 },
    ]);
  });

  it('adds up the modules of one skill', () => {
    const module = buildSection(buildChoices(2), { skill: 'math' });
    const test = buildPracticeTest([module, module], 'sat');
    expect(scoreFirst(test, 2).skills).toMatchObject([
      { correctCount: 2, questionCount: 4, sections: [{ correctCount: 2 }, { correctCount: 0 }] },
    ]);
  });
});

describe('getOverallEstimate', () => {
  it('gives no IELTS band from two skills', () => {
    const sections = (['listening', 'reading'] as const).map((skill) =>
      buildSection(buildChoices(30), { skill }),
    );
    const result = scoreFirst(buildPracticeTest(sections), 30);
    expect(getOverallEstimate({ exam: 'ielts', result })).toBeNull();
  });

  it('adds the two SAT sections', () => {
    const sections = (['readingWriting', 'math'] as const).map((skill) =>
      buildSection(buildChoices(30), { skill }),
    );
    const result = scoreFirst(buildPracticeTest(sections, 'sat'), 30);
    expect(getOverallEstimate({ exam: 'sat', result })).toEqual({
      min: 970,
      max: 1030,
      scaleMax: 1600,
    });
  });
});

describe('getScoreChange', () => {
  function getChange(previous, current) {
    const previousResult = scoreFirst(buildReadingTest(previous.of), previous.correct);
    return getScoreChange(
      scoreFirst(buildReadingTest(current.of), current.correct, [previousResult]).skills[0],
    );
  }

  it('is null for a first attempt', () => {
    expect(getScoreChange(scoreFirst(buildReadingTest(4), 2).skills[0])).toBeNull();
  });

  it('is in bands for a full IELTS section', () => {
    expect(getChange({ correct: 24, of: 40 }, { correct: 28, of: 40 })).toEqual({
      unit: 'band',
      amount: 0.5,
    });
  });

  it('is in correct answers for a shorter test', () => {
    expect(getChange({ correct: 7, of: 10 }, { correct: 5, of: 10 })).toEqual({
      unit: 'answer',
      amount: -2,
    });
  });

  it('allows for questions that an edit added', () => {
    expect(getChange({ correct: 5, of: 10 }, { correct: 10, of: 20 })).toEqual({
      unit: 'answer',
      amount: 0,
    });
  });
});
