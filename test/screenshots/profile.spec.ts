import type { Page } from '@playwright/test';
import { pickPhoto } from '../e2e/helpers/device';
import { captureScreen, LOADING } from './harness/captureScreen';

const account = 'student';
const NEW_STUDENT = { account: 'newStudent' } as const;

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function searchPeople(page: Page, text: string, expectedText: string) {
  await page.getByPlaceholder('Хүн, клуб, компани хайх').fill(text);
  await page.getByText('Шинээр нэгдсэн оюутнууд').waitFor({ state: 'hidden' });
  await page.getByText(expectedText).waitFor();
}

captureScreen('profile', {
  account,
  path: '/profile',
  states: {
    default: {},
    loading: LOADING,
    incomplete: NEW_STUDENT,
    scrolled: { prepare: (page) => page.getByText('Чөлөөт цаг').last().scrollIntoViewIfNeeded() },
    employer: { account: 'employer' },
  },
});

captureScreen('profile-form', {
  account,
  path: '/profile/edit',
  states: {
    default: {},
    invalid: {
      async prepare(page) {
        await pickPhoto(page.getByRole('button', { name: 'Зураг оруулах' }));
        await page.getByRole('textbox', { name: 'Нэр', exact: true }).fill('');
        await page.getByRole('textbox', { name: 'Утас' }).fill('9911');
        await pressButton(page, 'Хадгалах');
      },
    },
  },
});

captureScreen('visibility', {
  account,
  path: '/profile/visibility',
  states: {
    default: {},
    employer: { prepare: (page) => selectTab(page, 'Ажил олгогч') },
    private: { userId: 'zolboo' },
  },
});

captureScreen('user-profile', {
  account,
  path: '/people/temuulen',
  states: {
    default: {},
    restricted: { path: '/people/dulguun' },
    private: { path: '/people/zolboo' },
    blocked: { path: '/people/batbayar' },
    request: { path: '/people/khulan' },
    employer: { path: '/people/saraa' },
  },
});

captureScreen('people-search', {
  account,
  path: '/network?section=people',
  states: {
    default: {},
    matches: { prepare: (page) => searchPeople(page, 'munh', 'Ц.Мөнх-Эрдэнэ') },
    'no-matches': { prepare: (page) => searchPeople(page, 'Золбоо', 'Ийм нэртэй хүн олдсонгүй') },
  },
});

captureScreen('connections', {
  account,
  path: '/connections',
  states: { default: {}, requests: { path: '/connections?tab=requests' }, empty: NEW_STUDENT },
});

captureScreen('blocked-users', {
  account,
  path: '/profile/blocked',
  states: { default: {}, empty: NEW_STUDENT },
});

captureScreen('cv-editor', {
  account,
  path: '/cv?section=experience',
  states: { default: {}, skills: { path: '/cv?section=skill' }, empty: NEW_STUDENT },
});

captureScreen('cv-entry-form', {
  account,
  path: '/cv/entries/experience?entryId=seed-2',
  states: {
    default: {},
    skill: { path: '/cv/entries/skill' },
    invalid: {
      async prepare(page) {
        await page.getByRole('button', { name: 'Дууссан огноо' }).click();
        await page.getByTestId('date-picker-input').fill('2020-01-01');
        await pressButton(page, 'Сонгох');
        await pressButton(page, 'Хадгалах');
      },
    },
  },
});

captureScreen('cv-preview', { account, path: '/cv/preview', states: { default: {} } });

captureScreen('cv-views', {
  account,
  path: '/cv/views',
  states: { default: {}, empty: NEW_STUDENT },
});
