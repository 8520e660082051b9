import type { WordDefinition } from './vocabulary';

/** A run of a page's text; `definition` is null for text outside the glossary. */
export interface TextSegment {
  text: string;
  definition: WordDefinition | null;
}

// Latin and Cyrillic words match whole. Japanese has no spaces, and Korean attaches its particles.
const ALPHABETIC_PAIR = /^[A-Za-z\u00C0-\u024F\u0400-\u04FF]{2}$/;

function isInsideWord(text: string, index: number): boolean {
  return index > 0 && ALPHABETIC_PAIR.test(text.slice(index - 1, index + 1));
}

function isWordAt(text: string, word: string, startIndex: number): boolean {
  const endIndex = startIndex + word.length;
  return (
    text.slice(startIndex, endIndex).toLowerCase() === word.toLowerCase() &&
    !isInsideWord(text, startIndex) &&
    !isInsideWord(text, endIndex)
  );
}

/** Splits `text` at each glossary word, ignoring case. The longest word at an index wins. */
export function splitByGlossary(text: string, glossary: WordDefinition[]): TextSegment[] {
  const definitions = glossary
    .filter(({ word }) => word !== '')
    .sort((first, second) => second.word.length - first.word.length);
  const segments: TextSegment[] = [];
  let index = 0;
  while (index < text.length) {
    const definition = definitions.find(({ word }) => isWordAt(text, word, index)) ?? null;
    const segmentText = text.slice(index, index + (definition?.word.length ?? 1));
    const previousSegment = segments[segments.length - 1];
    if (definition === null && previousSegment?.definition === null) {
      previousSegment.text += segmentText;
    } else {
      segments.push({ text: segmentText, definition });
    }
    index += segmentText.length;
  }
  return segments;
}
