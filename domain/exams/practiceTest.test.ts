import { practiceTestSchema } from './practiceTest';
import { countQuestions, getLargestCorrectOptionShare } from './testStatistics';

function buildChoice(answer: string, options = ['a', 'b', 'c', 'd']) {
  return { type: 'choice', prompt: 'Prompt', options, answer, explanation: 'Тайлбар' };
}

function buildTest(groups: object[], skill = 'reading') {
  const section = { skill, title: 'Унших', minutes: 20, instructions: 'Заавар', groups };
  return { exam: 'ielts', format: 'drill', sections: [section] };
}

function listIssueMessages(test: object) {
  return practiceTestSchema.safeParse(test).error?.issues.map((issue) => issue.message);
}

describe('practiceTestSchema', () => {
  it('rejects a matching answer that its group does not offer', () => {
    const question = { type: 'matching', prompt: 'Prompt', answer: 'c', explanation: 'Тайлбар' };
    const test = buildTest([{ matchingOptions: ['a', 'b'], questions: [question] }]);
    expect(listIssueMessages(test)).toEqual(['answer_not_in_choices']);
  });

  it('rejects a skill of another exam', () => {
    const test = buildTest([{ questions: [buildChoice('a')] }], 'math');
    expect(listIssueMessages(test)).toEqual(['skill_not_in_exam']);
  });
});

describe('countQuestions', () => {
  it('adds up the questions of every group', () => {
    const test = buildTest([
      { questions: [buildChoice('a'), buildChoice('b')] },
      { questions: [buildChoice('c')] },
    ]);
    expect(countQuestions(practiceTestSchema.parse(test))).toBe(3);
  });
});

describe('getLargestCorrectOptionShare', () => {
  it('returns the share of the most common answer index', () => {
    const questions = ['b', 'a', 'b', 'd', 'b'].map((answer) => buildChoice(answer));
    const test = practiceTestSchema.parse(buildTest([{ questions }]));
    expect(getLargestCorrectOptionShare(test)).toBe(0.6);
  });

  it('returns 0 when no question has four options', () => {
    const questions = [buildChoice('a', ['a', 'b', 'c'])];
    const test = practiceTestSchema.parse(buildTest([{ questions }]));
    expect(getLargestCorrectOptionShare(test)).toBe(0);
  });
});
