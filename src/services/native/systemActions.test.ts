import { Share } from 'react-native';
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
