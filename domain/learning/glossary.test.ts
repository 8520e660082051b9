import { splitByGlossary } from './glossary';

function markGlossaryWords(text, words) {
  const glossary = words.map((word) => ({ word, reading: '', meaning: 'утга' }));
  return splitByGlossary(text, glossary).map((segment) =>
    segment.definition ? `[${segment.text}]` : segment.text,
  );
}

describe('splitByGlossary', () => {
  it('matches words in text without spaces', () => {
    expect(markGlossaryWords('私は学生です。', ['学生'])).toEqual(['私は', '[学生]', 'です。']);
  });

  it('matches a Korean word before its particle', () => {
    expect(markGlossaryWords('학교에 가요', ['학교'])).toEqual(['[학교]', '에 가요']);
  });

  it('does not match inside a Latin word', () => {
    expect(markGlossaryWords('a busy minibus', ['bus'])).toEqual(['a busy minibus']);
  });

  it('prefers the longest word', () => {
    expect(markGlossaryWords('bus stop', ['bus', 'bus stop'])).toEqual(['[bus stop]']);
  });

  it('matches every occurrence and preserves its case', () => {
    expect(markGlossaryWords('Bus, bus', ['bus'])).toEqual(['[Bus]', ', ', '[bus]']);
  });

  it('ignores an empty word', () => {
    expect(markGlossaryWords('bus', [''])).toEqual(['bus']);
  });
});
