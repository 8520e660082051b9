import { render, screen } from '@testing-library/react-native';
import { Button } from './Button';

test('grows without shrinking, so that Yoga wraps its row', () => {
  render(<Button flex label="Үргэлжлүүлэх" onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveStyle({ flexGrow: 1 });
  expect(screen.getByRole('button')).not.toHaveStyle({ flexShrink: 1 });
});
