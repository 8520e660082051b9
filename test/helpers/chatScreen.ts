import { fireEvent, screen } from '@testing-library/react-native';

export function findComposer() {
  return screen.findByLabelText('Зурвас бичих');
}

export async function submitText(text: string) {
  fireEvent.changeText(await findComposer(), text);
  fireEvent.press(screen.getByLabelText('Илгээх'));
}

/** gifted-chat renders its list after a layout event, which Jest does not send. */
export async function findMessageList() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', { nativeEvent });
  return screen.findByTestId('message-list');
}

/** The texts that the list holds, oldest first, whether or not their rows are rendered. */
export function listMessageTexts(): string[] {
  const { data } = screen.getByTestId('message-list').props;
  return data.map(({ text }) => text).reverse();
}
