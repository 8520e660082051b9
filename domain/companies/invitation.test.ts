import { formatInvitationCode, invitationCodeSchema } from './invitation';

it('formats a code in groups of four digits', () => {
  expect(formatInvitationCode('012345678901')).toBe('0123-4567-8901');
});

it.each([
  '012345678901',
  '0123-4567-8901',
  ' 0123 4567 8901\n',
  '0123–4567–8901',
  '01 23 45 67 89 01',
  '０１２３４５６７８９０１',
  'Код: 0123-4567-8901.',
  '«24/7 Маркет» компанийн багт урьж байна.\nКод: 0123-4567-8901\ngaraa://console/join?code=0123-4567-8901',
])('reads the code in %j', (text) => {
  expect(invitationCodeSchema.parse(text)).toBe('012345678901');
});

it.each(['', '0123-4567-890', '0123-4567-89012', 'код'])('refuses %j as malformed', (text) => {
  expect(invitationCodeSchema.safeParse(text).error.issues).toMatchObject([
    { message: 'invitation_malformed' },
  ]);
});
