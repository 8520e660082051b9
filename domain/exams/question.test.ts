import { paperQuestionSchema } from './paperQuestion';
import { questionSchema } from './question';

function listInvalidFields(fields: object) {
  const result = questionSchema.safeParse({ prompt: 'Prompt', explanation: 'Тайлбар', ...fields });
  return result.error?.issues.map((issue) => issue.path[0]) ?? [];
}

describe('questionSchema', () => {
  it('rejects a choice answer that is not an option', () => {
    const question = { type: 'choice', options: ['bus', 'train'], answer: 'car' };
    expect(listInvalidFields(question)).toEqual(['answer']);
  });

  it('rejects options that differ only in surrounding whitespace', () => {
    const question = { type: 'choice', options: ['bus', ' bus '], answer: 'bus' };
    expect(listInvalidFields(question)).toEqual(['options']);
  });

  it('rejects an accepted answer over the word limit', () => {
    const question = { type: 'text', wordLimit: 1, acceptedAnswers: ['coat', 'warm coat'] };
    expect(listInvalidFields(question)).toEqual(['acceptedAnswers']);
  });

  it('counts a hyphenated answer as one word', () => {
    const question = { type: 'text', wordLimit: 1, acceptedAnswers: ['fifty-eight'] };
    expect(listInvalidFields(question)).toEqual([]);
  });

  it.each(['7/2', '3.5', '.25', '12345', '-11/12'])('accepts the number answer %s', (answer) => {
    expect(listInvalidFields({ type: 'number', acceptedAnswers: [answer] })).toEqual([]);
  });

  it.each(['123456', '1/0', '3 1/2', '3,5', '-'])('rejects the number answer %s', (answer) => {
    expect(listInvalidFields({ type: 'number', acceptedAnswers: [answer] })).toEqual([
      'acceptedAnswers',
    ]);
  });

  it('rejects a word completion answer of the wrong length', () => {
    const question = { type: 'wordCompletion', prefix: 'wa', missingLetterCount: 3, answer: 'rm' };
    expect(listInvalidFields(question)).toEqual(['answer']);
  });

  describe('sentence building', () => {
    const question = { type: 'sentenceBuilding', tiles: ['is', 'the bus', 'does', 'the', 'late'] };

    it('accepts an answer that leaves tiles unused', () => {
      expect(listInvalidFields({ ...question, acceptedAnswers: ['The bus is late'] })).toEqual([]);
    });

    it('rejects an answer that uses a tile twice', () => {
      expect(listInvalidFields({ ...question, acceptedAnswers: ['is the bus is late'] })).toEqual([
        'acceptedAnswers',
      ]);
    });
  });
});

describe('paperQuestionSchema', () => {
  it('drops the key fields of a question', () => {
    const paperQuestion = paperQuestionSchema.parse({
      type: 'text',
      prompt: 'Bring a ______',
      wordLimit: 1,
      acceptedAnswers: ['towel'],
      explanation: 'Тайлбар',
    });
    expect(paperQuestion).toEqual({ type: 'text', prompt: 'Bring a ______', wordLimit: 1 });
  });
});
