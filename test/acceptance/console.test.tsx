import { AppError } from '@garaa/domain/common/errors';
import { createInvitationContract, formatInvitationCode } from '@garaa/domain/companies/invitation';
import { removeMemberContract } from '@garaa/domain/companies/team';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { requireCompany } from '../../functions/companies/membership';
import { invokeCallable } from '../../src/api/core/callables';
import {
  createTestEmployer,
  createTestMember,
  createTestOwner,
  readVacancy,
} from '../helpers/companyFactories';
import { createTestUser } from '../helpers/createTestUser';
import { createTestVacancy } from '../helpers/jobFactories';
import { renderApp } from '../helpers/renderApp';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test("a student's search finds the vacancy that an employer posts through the form", async () => {
  const { owner } = await createTestOwner();
  await renderApp({ user: owner, link: 'console' });
  await pressButton('Зар нэмэх');
  await fillField('Албан тушаал', 'Зөөгч');
  await fillField('Ажлын тухай', 'Захиалга авч, үйлчилнэ.');
  await pressButton('Сараар');
  await fillField('Доод дүн', '1,5 сая');
  await pressButton('Нийтлэх');
  await screen.findByText('Нээлттэй · 1');
  screen.unmount();

  await renderApp({ user: await createTestUser(), link: 'jobs' });
  await fillField('Ажил, компани хайх', 'zuugch');

  expect(await screen.findByLabelText('Зөөгч, Өглөө Кофе, 1,500,000₮ / сар')).toBeOnTheScreen();
});

test("a posted vacancy appears in its author's feed without a refresh", async () => {
  const { owner } = await createTestOwner();
  await renderApp({ user: owner });
  await pressButton('Зар нийтлэх');
  await fillField('Албан тушаал', 'Талхчин');
  await fillField('Ажлын тухай', 'Гурил зуурч, талх барина.');
  await pressButton('Нийтлэх');

  expect(await screen.findByLabelText(/^Талхчин, Өглөө Кофе/)).toBeOnTheScreen();
});

test('the open team screen lists a new member when the push arrives', async () => {
  const { owner, company } = await createTestOwner();
  const { pushService } = await renderApp({ user: owner, link: 'console/team' });
  await screen.findByText('Гишүүд · 1');
  await createTestMember(company);

  act(() => pushService.emit({ id: 'joined', title: '', body: '', link: 'console/team' }));

  expect(await screen.findByText('Гишүүд · 2')).toBeOnTheScreen();
});

test('a new employer creates a company and reaches its console', async () => {
  await renderApp({ user: await createTestEmployer(), link: 'console' });
  await pressButton('Компани бүртгэх');
  await fillField('Компанийн нэр', '<b>&" {{name}}');
  await fillField('Танилцуулга', 'Талх, нарийн боов.');
  await pressButton('Дүүрэг');
  fireEvent.press(await screen.findByText('Баянгол'));
  await fillField('Хаяг', 'Ард Аюушийн өргөн чөлөө 5');
  await pressButton('Бүртгэх');

  expect(await screen.findByRole('heading', { name: '<b>&" {{name}}' })).toBeOnTheScreen();
});

test('a failed logo upload keeps the form, and a retry saves the logo', async () => {
  const { owner, company } = await createTestOwner();
  const { mediaStore } = await renderApp({ user: owner, link: 'console/company' });
  await pressButton('Лого оруулах');
  await screen.findByText('Лого солих');
  mediaStore.uploadError = new AppError('upload_failed', 'Simulated failure');
  await pressButton('Хадгалах');
  await screen.findByText('Файлыг илгээж чадсангүй. Дахин оролдоно уу.');

  mediaStore.uploadError = null;
  await pressButton('Хадгалах');

  await screen.findByText('Хадгаллаа');
  expect([...mediaStore.files.keys()]).toEqual([(await requireCompany(company.id)).logoKey]);
});

test("a tap on the map moves a vacancy's pin", async () => {
  const { owner, company } = await createTestOwner();
  const vacancy = await createTestVacancy(company, { lat: null, lng: null });
  await renderApp({ user: owner, link: `console/vacancy?vacancyId=${vacancy.id}` });
  await pressButton('Цэг тэмдэглэх');
  fireEvent(await screen.findByTestId('vacancy-map'), 'mapPress', { lat: 47.92, lng: 106.93 });
  await pressButton('Энэ цэгийг сонгох');
  await pressButton('Хадгалах');

  await screen.findByText('Хадгаллаа');
  expect(await readVacancy(vacancy.id)).toMatchObject({ lat: 47.92, lng: 106.93 });
});

test('publishing a duplicate from its preview adds a vacancy and keeps the original', async () => {
  const { owner, company } = await createTestOwner();
  await createTestVacancy(company, { status: 'closed' });
  await renderApp({ user: owner, link: 'console' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Хаагдсан · 1' }));
  await pressButton('Бариста: үйлдлүүд');
  await pressButton('Хуулж шинэ зар үүсгэх');
  await pressButton('Урьдчилан харах');
  await pressButton('Нийтлэх');

  expect(await screen.findByText('Нээлттэй · 1')).toBeOnTheScreen();
  expect(screen.getByText('Хаагдсан · 1')).toBeOnTheScreen();
});

test('an invitation link admits an employer to the console', async () => {
  const { owner } = await createTestOwner();
  const { code } = await invokeCallable(owner.firebase, createInvitationContract, null);
  await renderApp({
    user: await createTestEmployer(),
    link: `console/join?code=${formatInvitationCode(code)}`,
  });
  await pressButton('Нэгдэх');

  expect(await screen.findByText('2 гишүүн')).toBeOnTheScreen();
});

test("a removed member's console closes without a reload", async () => {
  const { owner, company } = await createTestOwner();
  const member = await createTestMember(company);
  await renderApp({ user: member, link: 'console' });
  await screen.findByText('2 гишүүн');

  await act(() => invokeCallable(owner.firebase, removeMemberContract, { userId: member.id }));

  expect(await screen.findByText('Ажилтнаа эндээс олоорой')).toBeOnTheScreen();
});

test('reopening a vacancy past its deadline asks for a new one', async () => {
  const { owner, company } = await createTestOwner();
  const vacancy = await createTestVacancy(company, { status: 'closed', deadline: '2020-01-31' });
  await renderApp({ user: owner, link: 'console' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Хаагдсан · 1' }));
  await pressButton('Бариста: үйлдлүүд');
  await pressButton('Дахин нээх');
  await screen.findByText('Эцсийн хугацаа нь дууссан (2020.01.31). Шинэ хугацаа сонгоно уу.');

  await pressButton('Нээх');

  await screen.findByText('Нээлттэй · 1');
  expect((await readVacancy(vacancy.id)).deadlineEndsAt).toBeGreaterThan(Date.now());
});

test('an expired vacancy is extended from its menu', async () => {
  const { owner, company } = await createTestOwner();
  await createTestVacancy(company, { deadline: '2020-01-31' });
  await renderApp({ user: owner, link: 'console' });
  await pressButton('Бариста: үйлдлүүд');
  await pressButton('Хугацааг сунгах');

  await pressButton('Сунгах');

  expect(await screen.findByText('Хугацааг сунгалаа')).toBeOnTheScreen();
});
