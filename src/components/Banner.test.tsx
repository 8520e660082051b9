import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from './Banner';

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

test('announces an error to VoiceOver', () => {
  render(<Banner tone="red" message="Хадгалж чадсангүй" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Хадгалж чадсангүй');
});

test('does not announce a notice', () => {
  render(<Banner message="Ноорог" />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
