import type { Page } from '@playwright/test';
import { goOffline } from '../e2e/helpers/device';
import { captureScreen, ERROR, LOADING, OFFLINE } from './harness/captureScreen';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

captureScreen('apply', {
  account: 'student',
  path: '/jobs/marketing-intern/apply',
  states: {
    default: {},
    'empty-cv': { account: 'newStudent' },
    error: {
      async prepare(page) {
        await page.getByRole('textbox').fill('Сошиал хуудас хөтөлж байсан туршлагатай.');
        await goOffline(page);
        await pressButton(page, 'Илгээх');
        await page.getByText('Интернэтгүй байна').waitFor();
      },
    },
    success: { userId: 'khulan', path: '/jobs/barista/apply' },
  },
});

captureScreen('applications', {
  account: 'student',
  path: '/applications',
  states: {
    default: {},
    loading: LOADING,
    empty: { account: 'newStudent' },
    error: ERROR,
    offline: OFFLINE,
    answered: { userId: 'dulguun' },
  },
});

captureScreen('applicants', {
  account: 'employer',
  path: '/console/vacancies/barista/applicants',
  states: {
    default: {},
    loading: LOADING,
    empty: { path: '/console/vacancies/shift-lead/applicants' },
  },
});

captureScreen('applicant-detail', {
  account: 'employer',
  path: '/console/applications/barista_anu_1',
  states: {
    default: {},
    contact: {
      prepare: (page) =>
        page.getByText('anu@example.mn').evaluate((row) => row.scrollIntoView({ block: 'center' })),
    },
    withdrawn: { path: '/console/applications/barista_ulzii_1' },
  },
});

captureScreen('stage-change', {
  account: 'employer',
  path: '/console/applications/barista_enkhjin_1/stage',
  states: {
    default: {},
    interview: {
      path: '/console/applications/barista_nomin_1/stage',
    },
  },
});

captureScreen('close-vacancy', {
  account: 'employer',
  path: '/console/vacancies/barista/close',
  states: { default: {}, empty: { path: '/console/vacancies/shift-lead/close' } },
});
