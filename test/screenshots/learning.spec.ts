import type { Page } from '@playwright/test';
import { MEDIA_URL } from '../../dev/emulators/addresses';
import { openPath } from '../e2e/helpers/device';
import { captureScreen, ERROR, LOADING, OFFLINE } from './harness/captureScreen';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function openLastPage(page: Page) {
  const pageCount = Number((await page.getByText(/^1 \/ \d+$/).innerText()).slice('1 / '.length));
  for (let pageNumber = 2; pageNumber <= pageCount; pageNumber += 1) {
    await pressButton(page, 'Дараах');
    await page.getByText(`${pageNumber} / ${pageCount}`, { exact: true }).waitFor();
  }
}

function chooseFirstOption(page: Page, questionIndex: number) {
  return page.getByRole('radiogroup').nth(questionIndex).getByRole('radio').first().click();
}

/** Asks for a status that no seeded request has. Deciding them would change the other screens. */
function hidePendingRequests(page: Page) {
  return page.route(/Firestore\/Listen\/channel/, (route) => {
    const postData = route.request().postData()?.replaceAll('%22pending%22', '%22revoked%22');
    return route.continue({ postData });
  });
}

captureScreen('learn', {
  account: 'student',
  path: '/learn',
  states: {
    default: {},
    loading: LOADING,
    error: ERROR,
    offline: OFFLINE,
    new: { account: 'newStudent' },
    editor: { account: 'editor' },
    'unfinished-test': {
      path: '/tests/sat_full-test',
      async prepare(page) {
        await pressButton(page, 'Шалгалт эхлүүлэх');
        await pressButton(page, 'Хаах');
        await openPath(page, '/learn');
        await page.getByText(/^Дуусгаагүй шалгалт ·/).waitFor();
      },
    },
  },
});

captureScreen('course', {
  account: 'student',
  path: '/courses/korean',
  states: {
    default: {},
    unlocked: { path: '/courses/english' },
    editing: { account: 'editor' },
  },
});

captureScreen('unlock-course', {
  account: 'student',
  path: '/courses/korean/unlock',
  states: {
    default: {},
    locked: { path: '/lessons/korean_2-ordering' },
    requested: { userId: 'nomin' },
  },
});

captureScreen('lesson-grammar', {
  account: 'student',
  path: '/lessons/english_3-present-perfect',
  states: {
    default: {},
    check: {
      async prepare(page) {
        await openLastPage(page);
        await chooseFirstOption(page, 0);
      },
    },
    completed: {
      userId: 'temuulen',
      path: '/lessons/english_1-present-tenses',
      async prepare(page) {
        await openLastPage(page);
        await pressButton(page, 'Хичээлийг дуусгах');
        await page.getByText('Хичээл дууслаа').waitFor();
      },
    },
  },
});

captureScreen('lesson-vocabulary', {
  account: 'student',
  path: '/lessons/korean_2-food-words',
  states: {
    default: {},
    flipped: { prepare: (page) => page.getByText('Дарж утгыг нь харна уу').click() },
  },
});

captureScreen('lesson-reading', {
  account: 'student',
  path: '/lessons/english_3-first-application',
  states: {
    default: { prepare: (page) => page.getByTestId('glossary-word').first().click() },
  },
});

captureScreen('lesson-listening', {
  account: 'student',
  path: '/lessons/english_3-job-interview',
  states: {
    default: {
      prepare: (page) => page.locator('[role=slider]:not([aria-valuetext$="/ 0:00"])').waitFor(),
    },
    answered: {
      async prepare(page) {
        await chooseFirstOption(page, 0);
        await chooseFirstOption(page, 1);
      },
    },
    error: {
      beforeLoad: (page) => page.route(`${MEDIA_URL}/**`, (route) => route.fulfill({ body: '' })),
      prepare: (page) => page.getByText('Бичлэгийг ачаалж чадсангүй').waitFor(),
    },
  },
});

captureScreen('vocabulary-review', {
  account: 'student',
  path: '/vocabulary-review',
  states: {
    default: { prepare: (page) => pressButton(page, 'Утгыг харах') },
    empty: { account: 'newStudent' },
  },
});

captureScreen('lesson-form', {
  account: 'editor',
  path: '/lessons/korean_2-at-the-cafe/edit',
  states: {
    default: {},
    invalid: {
      path: '/courses/korean/chapters/korean_chapter-1/new/vocabulary',
      prepare: (page) => pressButton(page, 'Хадгалах'),
    },
    course: { path: '/course-form?courseId=korean' },
    chapter: { path: '/courses/korean/chapter-form' },
  },
});

captureScreen('access-requests', {
  account: 'editor',
  path: '/access-requests',
  states: {
    default: {},
    granted: { prepare: (page) => page.getByRole('tab', { name: 'Нээсэн' }).click() },
    empty: { beforeLoad: hidePendingRequests },
  },
});
