import { fireEvent, screen } from '@testing-library/react-native';

const CARD_ID_PREFIX = 'vacancy-card-';

/** FlashList recycles and positions its cells, so their order in the tree is not the list's. */
function getCellIndex(element: ReturnType<typeof screen.getByTestId> | null): number {
  return element ? (element.props.index ?? getCellIndex(element.parent)) : 0;
}

/** The ids of the visible vacancy cards, from the top. */
export function listCardIds(): string[] {
  return screen
    .queryAllByTestId(new RegExp(`^${CARD_ID_PREFIX}`))
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map((card) => card.props.testID.slice(CARD_ID_PREFIX.length));
}

export async function selectSort(label: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(/^Эрэмбэлэх: /));
  fireEvent.press(await screen.findByRole('radio', { name: label }));
}

export function typeQuery(query: string): void {
  fireEvent.changeText(screen.getByLabelText('Ажил, компани хайх'), query);
}
