import type { Page } from '@playwright/test';
import { failCallable, holdCallable } from '../e2e/helpers/callables';
import { captureScreen } from './harness/captureScreen';

async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox').fill(email);
  await page.getByRole('button', { name: 'Код авах' }).click();
}

captureScreen('sign-in', {
  states: {
    default: {},
    invalid: { prepare: (page) => submitEmail(page, 'anu@example') },
    pending: {
      beforeLoad: (page) => holdCallable(page, 'requestSignInCode'),
      prepare: (page) => submitEmail(page, 'anu@example.mn'),
    },
    error: {
      beforeLoad: (page) => failCallable(page, 'requestSignInCode', 'mail_failed'),
      prepare: (page) => submitEmail(page, 'anu@example.mn'),
    },
  },
});

captureScreen('sign-in-code', {
  path: '/sign-in/anu@example.mn',
  states: {
    default: {},
    error: {
      beforeLoad: (page) => failCallable(page, 'verifySignInCode', 'code_incorrect'),
      async prepare(page) {
        await page.getByLabel('Баталгаажуулах код').fill('482913');
        await page.getByText('Код буруу байна').waitFor();
      },
    },
  },
});

captureScreen('onboarding', {
  userId: 'user-without-profile',
  states: {
    default: {},
    invalid: { prepare: (page) => page.getByRole('button', { name: 'Эхлэх' }).click() },
  },
});

captureScreen('suspended', {
  userId: 'sukhbat',
  states: {
    default: {},
    deletion: { prepare: (page) => page.getByRole('button', { name: 'Бүртгэл устгах' }).click() },
  },
});

captureScreen('settings', { account: 'student', path: '/settings', states: { default: {} } });

captureScreen('legal', { account: 'student', path: '/legal/privacy', states: { default: {} } });

captureScreen('delete-account', {
  account: 'student',
  path: '/settings/delete-account',
  states: {
    default: {},
    employer: { account: 'employer' },
    code: {
      async prepare(page) {
        await page.getByRole('button', { name: 'Баталгаажуулах код авах' }).click();
        await page.getByRole('button', { name: 'Бүрмөсөн устгах' }).waitFor();
      },
    },
  },
});
