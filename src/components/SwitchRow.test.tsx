import { render, screen } from '@testing-library/react-native';
import { SwitchRow } from './SwitchRow';

test('gives the native switch its title as a label', () => {
  render(<SwitchRow title="Мэдэгдэл" value onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Мэдэгдэл');
});
