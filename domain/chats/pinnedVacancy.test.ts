import { canShowVacancy } from './pinnedVacancy';

const VACANCY = { id: 'barista', companyId: 'cafe', contactUserId: 'saraa' };
const STRANGERS = { userCompanyId: null, peerId: 'bat', conversation: null };

it.each([
  ['the server has pinned it', { conversation: { vacancyId: 'barista' } }],
  ['the peer is its contact', { peerId: 'saraa' }],
  ['the user is in its company', { userCompanyId: 'cafe' }],
])('shows a vacancy when %s', (_, overrides) => {
  expect(canShowVacancy(VACANCY, { ...STRANGERS, ...overrides })).toBe(true);
});

it("hides a vacancy of neither member's company", () => {
  expect(canShowVacancy(VACANCY, STRANGERS)).toBe(false);
});
