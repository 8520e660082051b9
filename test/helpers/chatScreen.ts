import { fireEvent, screen } from '@testing-library/react-native';

export function findComposer() {
  return screen.findByLabelText('Зурвас бичих');
}

export async function submitText(text: string) {
  fireEvent.changeText(await findComposer(), text);
  fireEvent.press(screen.getByLabelText('Илгээх'));
}

export function findMessageList() {
  return screen.findByTestId('message-list');
}

/** The texts that the list holds, oldest first, whether or not their rows are rendered. */
export function listMessageTexts(): string[] {
  const { data } = screen.getByTestId('message-list').props;
  return data.map(({ text }) => text).reverse();
}
