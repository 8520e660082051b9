import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, sep } from 'node:path';
import { stringify } from 'yaml';
import { checkContent, listLessons, loadContent } from './loadContent';
import { summarizeContent } from './summarizeContent';

const WORD = { word: 'bus', meaning: 'автобус', example: 'A bus.', exampleTranslation: 'Автобус.' };
const QUESTION = { prompt: 'Who?', choices: ['Bat', 'Anu'], answer: 'Anu', explanation: 'Ану.' };
const LINE = { voice: 'en-female', speaker: 'Anu', text: 'Hello.', translation: 'Сайн уу.' };
const AUDIO = { file: 'clip.mp3', lines: [LINE] };

let contentDirectory;

beforeEach(() => {
  contentDirectory = mkdtempSync(join(tmpdir(), 'content-'));
  mkdirSync(join(contentDirectory, 'english', 'audio'), { recursive: true });
  writeCourseFile('audio/clip.mp3', '');
});

afterEach(() => rmSync(contentDirectory, { recursive: true }));

function writeCourseFile(fileName, text) {
  writeFileSync(join(contentDirectory, 'english', fileName), text);
}

function writeCourse(lessons, overrides = {}) {
  lessons.forEach((lesson, index) => writeCourseFile(`${index}.yaml`, stringify(lesson)));
  const chapters = [{ title: 'One', lessons: lessons.map((_, index) => `${index}.yaml`) }];
  const details = { category: 'language', subject: 'english', title: 'English', level: 'A2' };
  writeCourseFile(
    'course.yaml',
    stringify({ ...details, description: '.', chapters, ...overrides }),
  );
}

function buildLesson(kind, content) {
  return { kind, title: 'Lesson', durationMinutes: 5, content };
}

function buildVocabulary(words = [WORD]) {
  return buildLesson('vocabulary', { words });
}

function buildListening(overrides = {}) {
  const content = { introduction: 'Listen.', audio: AUDIO, questions: [QUESTION] };
  return buildLesson('listening', { ...content, ...overrides });
}

function buildChoice(answer, index) {
  const options = ['A', 'B', 'C', 'D'];
  return { type: 'choice', prompt: `Question ${index}`, options, answer, explanation: '.' };
}

function buildTest(groups, format = 'full') {
  const section = { skill: 'listening', title: 'Listening', minutes: 5, instructions: '.', groups };
  return buildLesson('test', { exam: 'ielts', format, sections: [section] });
}

function buildGroup(answers = 'ABCD') {
  return { questions: [...answers].map(buildChoice) };
}

function getErrors() {
  const prefix = join(contentDirectory, 'english') + sep;
  return checkContent(contentDirectory).errors.map((error) => error.replace(prefix, ''));
}

function loadLessons() {
  return loadContent([], contentDirectory).flatMap(listLessons);
}

describe('loadContent', () => {
  it('orders lessons as the chapter lists them', () => {
    const chapters = [{ title: 'One', lessons: ['1.yaml', '0.yaml'] }];
    writeCourse([buildVocabulary(), buildListening()], { chapters });
    expect(loadLessons().map(({ kind }) => kind)).toEqual(['listening', 'vocabulary']);
  });

  it("derives a listening lesson's transcript and audioKey from its script", () => {
    writeCourse([buildListening()]);
    expect(loadLessons()[0]).toMatchObject({
      audioKey: 'clip.mp3',
      content: { transcript: [{ speaker: 'Anu', text: 'Hello.', translation: 'Сайн уу.' }] },
    });
  });

  it("derives a test group's transcript and audioKey from its script", () => {
    writeCourse([buildTest([{ ...buildGroup(), audio: AUDIO }])]);
    expect(loadLessons()[0].content.sections[0].groups[0]).toMatchObject({
      audioKey: 'clip.mp3',
      transcript: 'Anu: Hello.',
    });
  });

  it('throws instead of returning a partial course', () => {
    writeCourse([buildListening(), buildVocabulary([])]);
    expect(loadLessons).toThrow('Invalid content: errorCount=1');
  });
});

describe('checkContent', () => {
  it.each([
    [
      'a schema error',
      [buildVocabulary([{ ...WORD, meaning: 5 }])],
      '0.yaml: content.words.0.meaning: Invalid input: expected string, received number',
    ],
    [
      'a misspelled key',
      [buildVocabulary([{ ...WORD, readng: 'bʌs' }])],
      '0.yaml: content.words.0.readng: Unknown key',
    ],
    [
      'a missing audio file',
      [buildListening({ audio: { ...AUDIO, file: 'absent.mp3' } })],
      '0.yaml: content.audio: Missing audio file: file=absent.mp3',
    ],
    [
      'a word repeated in a lesson',
      [buildVocabulary([WORD, { ...WORD, word: 'Bus' }])],
      '0.yaml: content.words.1: Duplicate item: key="bus"',
    ],
    [
      'a word repeated across lessons',
      [buildVocabulary(), buildVocabulary()],
      'course.yaml: chapters: Duplicate vocabulary item: word=bus',
    ],
    [
      'a repeated choice',
      [buildListening({ questions: [{ ...QUESTION, choices: ['Anu', 'Anu'] }] })],
      '0.yaml: content.questions.0.choices.1: Duplicate item: key="Anu"',
    ],
    [
      'two scripts with one file name',
      [buildListening(), buildListening()],
      'course.yaml: chapters: Duplicate audio script: file=clip.mp3',
    ],
    [
      'an answer that is not among the choices',
      [buildListening({ questions: [{ ...QUESTION, answer: 'Saraa' }] })],
      '0.yaml: content.questions.0.answer: Answer is not among the choices: answer="Saraa"',
    ],
    [
      'a glossary word that is absent from its page',
      [
        buildLesson('reading', {
          pages: [{ text: 'Busy.', translation: '.', glossary: [{ word: 'bus', meaning: '.' }] }],
        }),
      ],
      '0.yaml: content.pages.0.glossary.0.word: Glossary word is absent from its page: word="bus"',
    ],
    [
      'a repeated test question',
      [buildTest([buildGroup(), buildGroup('A')])],
      '0.yaml: content.sections.0.groups.1.questions.0: Duplicate question',
    ],
    [
      'an option that is correct in more than 40% of a test',
      [buildTest([buildGroup('AABC')])],
      '0.yaml: content: One option is correct too often: share=0.50 max=0.4',
    ],
  ])('reports %s', (_, lessons, expectedError) => {
    writeCourse(lessons);
    expect(getErrors()).toEqual([expectedError]);
  });

  it('accepts an option that is correct in exactly 40% of a test', () => {
    writeCourse([buildTest([buildGroup('AABCD')])]);
    expect(getErrors()).toEqual([]);
  });

  it('reports a lesson that is listed twice', () => {
    writeCourse([buildTest([buildGroup()])], {
      chapters: [{ title: 'One', lessons: ['0.yaml', '0.yaml'] }],
    });
    expect(getErrors()).toEqual(['course.yaml: chapters: Duplicate lesson: file=0.yaml']);
  });

  it('reports a lesson that no chapter lists', () => {
    writeCourse([buildVocabulary()]);
    writeCourseFile('extra.yaml', '');
    expect(getErrors()).toEqual([
      'course.yaml: chapters: Lesson is in no chapter: file=extra.yaml',
    ]);
  });

  it('reports a subject that differs from the directory name', () => {
    writeCourse([buildVocabulary()], { subject: 'korean' });
    expect(getErrors()).toEqual(['course.yaml: subject: Invalid input: expected "english"']);
  });

  it('reports a YAML syntax error with its line', () => {
    writeCourse([buildVocabulary()]);
    writeCourseFile('0.yaml', 'kind: grammar\ntitle: a: b');
    expect(getErrors()).toEqual([expect.stringMatching(/^0\.yaml: YAMLParseError: .* line 2/)]);
  });

  it('checks only the given subjects', () => {
    writeCourse([buildVocabulary()]);
    mkdirSync(join(contentDirectory, 'korean'));
    expect(checkContent(contentDirectory, ['english']).errors).toEqual([]);
  });
});

describe('summarizeContent', () => {
  it('counts the lessons of a language course', () => {
    writeCourse([buildVocabulary(), buildListening()]);
    expect(summarizeContent(loadContent([], contentDirectory)).lessonCounts).toEqual({
      english: 2,
    });
  });

  it('counts the questions of the full test only', () => {
    const tests = [buildTest([buildGroup('ABCDA')]), buildTest([buildGroup()], 'drill')];
    writeCourse(tests, { category: 'exam' });
    expect(summarizeContent(loadContent([], contentDirectory))).toEqual({
      lessonCounts: {},
      fullTestQuestionCounts: { ielts: 5 },
    });
  });
});
