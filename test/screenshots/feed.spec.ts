import type { Page } from '@playwright/test';
import { failUploads, pickPhoto } from '../e2e/helpers/device';
import { captureScreen, ERROR, LOADING, OFFLINE } from './harness/captureScreen';
import { emptyCollections } from './harness/emptyCollections';

const getAddPhotoButton = (page: Page) => page.getByRole('button', { name: 'Зураг нэмэх' });

async function attachPhoto(page: Page) {
  await pickPhoto(getAddPhotoButton(page));
  await page.getByLabel('Зургийг хасах').waitFor();
}

captureScreen('feed', {
  account: 'student',
  path: '/',
  states: {
    default: {},
    loading: LOADING,
    empty: { account: 'newStudent', beforeLoad: emptyCollections('posts', 'vacancies') },
    error: ERROR,
    offline: OFFLINE,
    scrolled: {
      prepare: (page) =>
        page.getByTestId('post-card-latte-art').evaluate((card) => card.scrollIntoView()),
    },
    employer: { account: 'employer' },
    editor: { account: 'editor' },
  },
});

captureScreen('post-composer', {
  account: 'student',
  path: '/posts/new',
  prepare: (page) =>
    page.getByLabel('Нийтлэлийн бичвэр').fill('Амралтын өдрөөр Тэрэлж явлаа. Агаар нь сайхан!'),
  states: {
    default: {},
    photo: { path: '/posts/new?clubId=hiking', prepare: attachPhoto },
    private: { userId: 'zolboo' },
    'permission-denied': {
      switches: { photos: false },
      prepare: (page) => getAddPhotoButton(page).click(),
    },
    'upload-failed': {
      beforeLoad: failUploads,
      async prepare(page) {
        await attachPhoto(page);
        await page.getByRole('button', { name: 'Нийтлэх', exact: true }).click();
        await page.getByRole('alert').waitFor();
      },
    },
  },
});

captureScreen('post-detail', {
  account: 'student',
  path: '/posts/debate-night',
  states: {
    default: {},
    empty: { path: '/posts/safety-tip' },
    'not-found': { path: '/posts/deleted' },
    menu: { prepare: (page) => page.getByRole('button', { name: 'Бусад үйлдэл' }).first().click() },
  },
});
