import { DAY_MS, formatDay, getDay } from '@garaa/domain/common/dates';
import type { Page } from '@playwright/test';
import { expect, test } from './helpers/fixtures';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function confirmDialog(page: Page, name: string) {
  return page.getByTestId('confirm-dialog').getByRole('button', { name, exact: true }).click();
}

async function pickDateField(page: Page, label: string, value: string) {
  await pressButton(page, label);
  await page.getByTestId('date-picker-input').fill(value);
  await pressButton(page, 'Сонгох');
}

async function postVacancy(page: Page, title: string) {
  await pressButton(page, 'Зар нэмэх');
  await page.getByRole('textbox', { name: 'Албан тушаал' }).fill(title);
  await page
    .getByRole('textbox', { name: 'Ажлын тухай' })
    .fill('Жуулчдыг угтаж, хотын аяллаар дагуулна. Туршлага шаардахгүй.');
  await pressButton(page, 'Нийтлэх');
}

/** Applies from the open job detail, and returns the vacancy's card in My applications. */
async function applyToVacancy(page: Page, title: string) {
  await pressButton(page, 'Анкет илгээх');
  await page.getByRole('textbox', { name: 'Захидал' }).fill('Англиар чөлөөтэй ярьдаг.');
  await pressButton(page, 'Илгээх');
  await pressButton(page, 'Миний анкетууд');
  return page.getByTestId('application-card').filter({ hasText: title });
}

test("the student's timeline follows a hire from the posting to the offer", async ({ openApp }) => {
  const title = 'Хотын аяллын туслах';
  const interviewDay = getDay(Date.now() + 3 * DAY_MS);
  const employer = await openApp({ userId: 'zereglee-travel-owner', path: '/console' });
  const student = await openApp({ userId: 'tsetsegmaa', path: '/jobs' });

  await postVacancy(employer, title);
  await student.getByRole('searchbox').fill(title);
  await pressButton(student, new RegExp(`^${title},`));
  const card = await applyToVacancy(student, title);

  await pressButton(employer, new RegExp(`^${title} .*1 шинэ`));
  await pressButton(employer, 'CV нээх');
  await expect(employer.getByText('Англиар чөлөөтэй ярьдаг.')).toBeVisible();
  await expect(card).toContainText('Ажил олгогч үзсэн');

  await pressButton(employer, 'Дараагийн шат');
  await employer.getByRole('radio', { name: 'Ярилцлагад урих' }).click();
  await pickDateField(employer, 'Өдөр', interviewDay);
  await pickDateField(employer, 'Цаг', '15:30');
  await employer.getByRole('textbox', { name: 'Хаяг' }).fill('Төв оффис, 3 давхар');
  await pressButton(employer, 'Хариу илгээх');
  await expect(card).toContainText(`${formatDay(interviewDay)} · 15:30Төв оффис, 3 давхар`);

  await pressButton(employer, 'Дараагийн шат');
  await employer.getByRole('radio', { name: 'Ажлын санал тавих' }).click();
  await employer.getByRole('textbox', { name: 'тайлбар' }).fill('Даваа гарагаас эхлээрэй.');
  await pressButton(employer, 'Хариу илгээх');
  await confirmDialog(employer, 'Санал тавих');

  await expect(card.getByRole('listitem')).toContainText([
    'Илгээсэн',
    'Ажил олгогч үзсэн',
    'Ярилцлагад урьсан',
    /Ажлын санал тавьсан.*Даваа гарагаас эхлээрэй/,
  ]);
});

test('a refused form scrolls to its first invalid field', async ({ openApp }) => {
  const page = await openApp({ account: 'employer', path: '/console/vacancy?vacancyId=barista' });
  await page.getByRole('textbox', { name: 'Хаяг' }).fill('');
  await page.getByRole('textbox', { name: 'Доод дүн' }).fill('1.5');
  await page.getByRole('textbox', { name: 'Албан тушаал' }).scrollIntoViewIfNeeded();

  await pressButton(page, 'Хадгалах');

  await expect(page.getByRole('textbox', { name: 'Доод дүн' })).toBeInViewport();
});

test('an added requirement takes the focus', async ({ openApp }) => {
  const page = await openApp({ account: 'employer', path: '/console/vacancy' });
  await pressButton(page, 'Шаардлага нэмэх');
  await expect(page.getByRole('textbox', { name: 'Шаардлага 1' })).toBeFocused();
});

test('closing a vacancy answers an applicant who was still waiting', async ({ openApp }) => {
  const student = await openApp({ userId: 'tsetsegmaa', path: '/jobs/nalaikh-greens-packer' });
  const card = await applyToVacancy(student, 'Савлагч');
  const employer = await openApp({
    userId: 'nalaikh-greens-owner',
    path: '/console/vacancies/nalaikh-greens-packer/close',
  });

  await expect(employer.getByText('1 хүн хариу хүлээж байна')).toBeVisible();
  await pressButton(employer, 'Хаагаад хариу илгээх');
  await confirmDialog(employer, 'Илгээх');

  await expect(card).toContainText(/Анкет ирүүлсэнд баярлалаа.*Зар хаагдсан/);
});
