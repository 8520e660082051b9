import { sendText } from '../e2e/helpers/chat';
import { goOffline, pickPhoto } from '../e2e/helpers/device';
import { captureScreen, ERROR, LOADING, OFFLINE } from './harness/captureScreen';

captureScreen('chats', {
  account: 'student',
  path: '/chats',
  states: {
    default: {},
    loading: LOADING,
    empty: { account: 'newStudent' },
    error: ERROR,
    offline: OFFLINE,
    employer: { account: 'employer' },
  },
});

captureScreen('new-chat', {
  account: 'student',
  path: '/chats/new',
  states: { default: {}, empty: { account: 'newStudent' } },
});

captureScreen('conversation', {
  account: 'student',
  path: '/chats/saraa',
  states: {
    // The pinned vacancy and its stage load after the thread, with no skeleton to wait for.
    default: { prepare: (page) => page.getByText('Ярилцлага', { exact: true }).waitFor() },
    loading: { ...LOADING, collections: ['messages'] },
    empty: { account: 'newStudent', path: '/chats/saraa?vacancyId=barista' },
    sending: {
      async prepare(page) {
        await goOffline(page);
        await sendText(page, 'За, заавал очно оо! Юу авч очих хэрэгтэй вэ?');
        await pickPhoto(page.getByRole('button', { name: 'Зураг хавсаргах' }));
        await page.getByText('Хавсаргасан зураг').waitFor();
        await page.getByRole('button', { name: 'Илгээх', exact: true }).click();
        await page.getByRole('progressbar').waitFor();
      },
    },
    failed: {
      userId: 'batbayar',
      path: '/chats/anu',
      async prepare(page) {
        await sendText(page, 'Уучлаарай, андуурч бичжээ.');
        await page.getByText('Илгээгдсэнгүй').waitFor();
      },
    },
    blocked: { path: '/chats/batbayar' },
    photo: { path: '/chats/temuulen' },
    menu: {
      path: '/chats/nomin',
      prepare: (page) => page.getByRole('button', { name: 'Бусад үйлдэл' }).click(),
    },
  },
});

captureScreen('photo-viewer', {
  account: 'student2',
  path: '/chats/anu',
  prepare: (page) => page.getByRole('button', { name: /^Та · Зураг/ }).click(),
  states: { default: {} },
});
