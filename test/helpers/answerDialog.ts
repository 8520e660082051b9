import { fireEvent, screen, within } from '@testing-library/react-native';

/** Presses a button of the confirmation dialog, whose label the screen under it often repeats. */
export async function answerDialog(buttonLabel: string): Promise<void> {
  const dialog = await screen.findByTestId('confirm-dialog');
  fireEvent.press(within(dialog).getByRole('button', { name: buttonLabel }));
}
