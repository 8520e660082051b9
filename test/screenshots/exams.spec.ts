import type { Page } from '@playwright/test';
import { goOffline } from '../e2e/helpers/device';
import { captureScreen, ERROR, LOADING, OFFLINE } from './harness/captureScreen';

const IELTS = '/tests/ielts_full-test';
const TOEFL = '/tests/toefl_full-test';
const SAT = '/tests/sat_full-test';

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
}

async function openQuestion(page: Page, number: number) {
  await pressButtons(page, /^Асуултууд, /, new RegExp(`^Асуулт ${number} ·`));
}

async function startSkill(page: Page, skill: string, questionNumber = 1) {
  await pressButtons(page, skill, `Эхлүүлэх: ${skill}`, 'Эхлэх');
  if (questionNumber > 1) await openQuestion(page, questionNumber);
}

async function answerQuestions(page: Page, count: number) {
  for (let index = 0; index < count; index += 1) {
    await page
      .getByRole('radio')
      .nth(index % 4)
      .click();
    await pressButtons(page, 'Дараах');
  }
}

async function endSection(page: Page) {
  await pressButtons(page, /^Асуултууд, /, /^(Хэсгийг|Шалгалтыг) дуусгах$/, 'Дуусгах');
}

const typeAnswer = (page: Page, text: string) => page.getByLabel('Таны хариулт').fill(text);

captureScreen('test-intro', {
  account: 'student',
  path: IELTS,
  states: {
    default: {},
    resume: {
      path: SAT,
      async prepare(page) {
        await startSkill(page, 'Унших, бичих');
        await answerQuestions(page, 7);
        await pressButtons(page, 'Хаах');
      },
    },
    empty: { account: 'newStudent', path: '/tests/toefl_diagnostic' },
    locked: { account: 'newStudent' },
    loading: LOADING,
    error: ERROR,
  },
});

captureScreen('test-runner', {
  account: 'student',
  path: SAT,
  states: {
    default: {
      async prepare(page) {
        await startSkill(page, 'Математик');
        await page.getByRole('radio').nth(1).click();
      },
    },
    instructions: { prepare: (page) => pressButtons(page, 'Шалгалт эхлүүлэх') },
    passage: { path: IELTS, prepare: (page) => startSkill(page, 'Унших') },
    matching: { path: IELTS, prepare: (page) => startSkill(page, 'Унших', 14) },
    listening: { path: IELTS, prepare: (page) => startSkill(page, 'Сонсох', 11) },
    figure: { prepare: (page) => startSkill(page, 'Математик', 6) },
    'text-answer': {
      path: TOEFL,
      async prepare(page) {
        await startSkill(page, 'Унших', 3);
        await typeAnswer(page, 'en');
      },
    },
    sentence: {
      path: TOEFL,
      async prepare(page) {
        await startSkill(page, 'Бичих');
        await pressButtons(page, 'which', 'exhibit', 'did');
      },
    },
    writing: {
      path: IELTS,
      async prepare(page) {
        await startSkill(page, 'Бичих', 2);
        await typeAnswer(page, 'In Mongolia, many young people move to the capital after school.');
      },
    },
    speaking: { path: IELTS, prepare: (page) => startSkill(page, 'Ярих', 2) },
    'question-grid': {
      async prepare(page) {
        await startSkill(page, 'Унших, бичих');
        await answerQuestions(page, 3);
        await pressButtons(page, 'Тэмдэглэх');
        await answerQuestions(page, 4);
        await pressButtons(page, /^Асуултууд, /);
      },
    },
    break: {
      async prepare(page) {
        await pressButtons(page, 'Шалгалт эхлүүлэх', 'Эхлэх');
        await endSection(page);
        await pressButtons(page, 'Эхлэх');
        await endSection(page);
      },
    },
    offline: { ...OFFLINE, prepare: (page) => startSkill(page, 'Унших, бичих') },
    unsent: {
      path: IELTS,
      async prepare(page) {
        await startSkill(page, 'Унших');
        await goOffline(page);
        await endSection(page);
      },
    },
  },
});

captureScreen('test-result', {
  account: 'student',
  path: `${IELTS}/attempts/ielts-reading`,
  states: {
    default: {},
    'full-test': { path: `${IELTS}/attempts/ielts-full` },
    sat: { path: `${SAT}/attempts/sat-full` },
  },
});

captureScreen('test-review', {
  account: 'student',
  path: `${SAT}/attempts/sat-full/review`,
  states: {
    default: {},
    transcript: { path: `${IELTS}/attempts/ielts-full/review` },
    writing: {
      path: `${IELTS}/attempts/ielts-full/review`,
      async prepare(page) {
        await page.getByRole('tab', { name: 'Өөрөө үнэлэх' }).click();
        await pressButtons(page, 'Дараах');
        await page.getByRole('checkbox').first().click();
      },
    },
    'question-grid': {
      async prepare(page) {
        await page.getByRole('tab', { name: 'Бүгд' }).click();
        await pressButtons(page, /^Асуултууд, /);
      },
    },
  },
});

captureScreen('test-form', {
  account: 'editor',
  path: '/test-form/ielts/ielts_chapter-1/ielts_full-test',
  states: {
    default: {},
    section: { prepare: (page) => pressButtons(page, 'Унших') },
    group: { prepare: (page) => pressButtons(page, 'Унших', /^Passage 3/) },
    question: {
      prepare: (page) =>
        pressButtons(page, 'Унших', /^Passage 3/, /^What is the writer’s main point/),
    },
  },
});
