import type { Page } from '@playwright/test';
import { captureScreen, ERROR, LOADING, OFFLINE } from './harness/captureScreen';

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

const scrollToText = (text: string) => (page: Page) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));

captureScreen('console', {
  account: 'employer',
  path: '/console',
  states: {
    default: {},
    loading: LOADING,
    error: ERROR,
    offline: OFFLINE,
    empty: { account: 'newEmployer' },
    closed: { prepare: (page) => page.getByRole('tab', { name: /Хаагдсан/ }).click() },
    menu: { prepare: (page) => pressButton(page, 'Бариста: үйлдлүүд') },
    expired: { userId: 'erch-fitness-owner' },
    reopen: {
      userId: 'erch-fitness-owner',
      path: '/console/vacancies/erch-fitness-promoter/reopen',
    },
  },
});

captureScreen('company-form', {
  account: 'employer',
  path: '/console/company',
  states: {
    default: {},
    invalid: { account: 'newEmployer', prepare: (page) => pressButton(page, 'Бүртгэх') },
    pin: { prepare: (page) => pressButton(page, 'Цэгийг өөрчлөх') },
  },
});

captureScreen('vacancy-form', {
  account: 'employer',
  path: '/console/vacancy?sourceVacancyId=barista',
  states: {
    default: {},
    salary: { prepare: scrollToText('Цалин') },
    location: { prepare: scrollToText('Хаяг') },
    invalid: {
      path: '/console/vacancy',
      async prepare(page) {
        await page.getByLabel('Доод дүн').fill('1.5');
        await pressButton(page, 'Нийтлэх');
      },
    },
    preview: { prepare: (page) => pressButton(page, 'Урьдчилан харах') },
  },
});

captureScreen('company-profile', {
  account: 'student',
  path: '/companies/ugluu-coffee',
  states: {
    default: {},
    location: { prepare: scrollToText('Байршил') },
    empty: { path: '/companies/shine-urguu' },
    editor: { account: 'editor' },
  },
});

captureScreen('company-team', {
  account: 'employer',
  path: '/console/team',
  states: {
    default: {},
    member: { userId: 'tuvshin' },
    join: { account: 'newEmployer', path: '/console/join' },
    invitation: {
      async prepare(page) {
        await pressButton(page, 'Урилгын код үүсгэх');
        await page.getByText(/хүртэл хүчинтэй/).waitFor();
      },
    },
  },
});

captureScreen('companies', {
  account: 'student',
  path: '/network?section=companies',
  states: {
    default: {},
    'no-matches': {
      async prepare(page) {
        await page.getByRole('searchbox').fill('сансрын нисгэгч');
        await page.getByText('Ийм компани олдсонгүй').waitFor();
      },
    },
  },
});
