import type { Page } from '@playwright/test';
import { captureScreen, ERROR, LOADING, OFFLINE } from './harness/captureScreen';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();

const searchFor = (page: Page, query: string) =>
  page.getByRole('searchbox', { name: 'Ажил, компани хайх' }).fill(query);

async function sortByDistance(page: Page) {
  await pressButton(page, 'Эрэмбэлэх');
  await page.getByRole('radio', { name: 'Хамгийн ойр' }).click();
}

async function openFilterPane(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Answers the index's requests as a project without vacancies would. */
async function hideVacancies(page: Page) {
  await page.route(/Listen\/channel/, (route) => {
    const postData = route.request().postData();
    if (!postData) return route.fallback();
    // The queries keep their collections, which the rules check, and ask for no documents.
    const emptyPostData = postData.replace(
      /(vacancyIndex|vacancies)(.*?%22limit%22%3A)\d+/g,
      (_, name, rest) => `${name}${rest}0`,
    );
    return route.continue({ postData: emptyPostData });
  });
}

captureScreen('jobs', {
  account: 'student',
  path: '/jobs',
  states: {
    default: {},
    nearest: { prepare: sortByDistance },
    loading: LOADING,
    empty: { beforeLoad: hideVacancies },
    error: ERROR,
    offline: OFFLINE,
  },
});

captureScreen('job-search', {
  account: 'student',
  path: '/jobs',
  states: {
    default: { prepare: (page) => searchFor(page, 'zuugch') },
    recent: {
      async prepare(page) {
        for (const query of ['бариста', 'hurgelt', 'касс БЗД']) {
          await searchFor(page, query);
          await page.keyboard.press('Enter');
        }
        await searchFor(page, '');
      },
    },
    'no-matches': {
      async prepare(page) {
        await searchFor(page, 'бариста');
        await pressButton(page, 'Дадлага');
      },
    },
    'location-denied': { switches: { location: false }, prepare: sortByDistance },
  },
});

captureScreen('job-filters', {
  account: 'student',
  path: '/jobs',
  async prepare(page) {
    await pressButton(page, 'Шүүлтүүр');
    await page.getByRole('checkbox', { name: 'Цагийн ажил' }).click();
  },
  states: {
    default: {
      async prepare(page) {
        await openFilterPane(page, 'Байршил');
        await page.getByRole('checkbox', { name: 'Сүхбаатар' }).click();
        await page.getByRole('checkbox', { name: 'Баянзүрх' }).click();
      },
    },
    salary: { prepare: (page) => openFilterPane(page, 'Цалин') },
    schedule: { prepare: (page) => openFilterPane(page, 'Хуваарь') },
  },
});

captureScreen('job-map', {
  account: 'student',
  path: '/jobs',
  prepare: (page) => pressButton(page, 'Газрын зургаар харах'),
  states: {
    default: {},
    selected: {
      async prepare(page) {
        await searchFor(page, 'Өглөө Кофе');
        await page.getByTestId('map-cluster').first().click();
        await page.getByTestId('vacancy-card-barista').waitFor();
      },
    },
    unavailable: { switches: { map: false } },
  },
});

captureScreen('job-detail', {
  account: 'student',
  path: '/jobs/barista',
  states: {
    default: { account: 'newStudent' },
    scrolled: {
      async prepare(page) {
        await pressButton(page, 'Надаас хэр хол вэ?');
        await page.getByText('Төстэй ажлууд').scrollIntoViewIfNeeded();
      },
    },
    loading: LOADING,
    offline: OFFLINE,
    closed: { account: 'newStudent', path: '/jobs/cashier-closed' },
    applied: {},
    'not-found': { path: '/jobs/unknown' },
  },
});

captureScreen('saved-jobs', {
  account: 'student',
  path: '/saved-jobs',
  states: { default: {}, empty: { account: 'newStudent' }, offline: OFFLINE },
});

captureScreen('job-alerts', {
  account: 'student',
  path: '/job-alerts',
  states: {
    default: {},
    'current-search': {
      path: '/jobs',
      async prepare(page) {
        await searchFor(page, 'зөөгч');
        await pressButton(page, 'Ажлын мэдэгдэл');
      },
    },
    empty: { account: 'newStudent' },
    'limit-reached': { account: undefined, userId: 'temuulen' },
  },
});

captureScreen('availability', {
  account: 'student',
  path: '/availability',
  states: { default: {} },
});
