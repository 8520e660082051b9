import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ConfirmDialog } from '../../src/components/ConfirmDialog';

/** Presses a button of the confirmation dialog, whose label the screen under it often repeats. */
export async function answerDialog(buttonLabel: string): Promise<void> {
  const dialog = await waitFor(() => screen.UNSAFE_getByType(ConfirmDialog));
  fireEvent.press(within(dialog).getByRole('button', { name: buttonLabel }));
}
