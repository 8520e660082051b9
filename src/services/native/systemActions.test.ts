import { Appearance, Share } from 'react-native';
import { systemActions } from './systemActions';

test('passes the text to the share sheet as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await systemActions.shareText('garaa://jobs/a');
  expect(share).toHaveBeenLastCalledWith({ message: 'garaa://jobs/a' });
});

test('treats a dismissed share sheet as success', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await expect(systemActions.shareText('Бариста')).resolves.toBeUndefined();
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets the %s colour scheme as %s', (scheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  systemActions.setColorScheme(scheme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
