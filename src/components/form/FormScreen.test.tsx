import { AppError } from '@garaa/domain/common/errors';
import { createLineSchema } from '@garaa/domain/common/fields';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { ConfirmProvider } from '../ConfirmProvider';
import { FormScreen } from './FormScreen';
import { FormTextField } from './FormTextField';
import { useZodForm } from './useZodForm';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const schema = z.object({ title: createLineSchema(1, 20) });

function TitleForm({ onSubmit }: { onSubmit: () => unknown }) {
  const form = useZodForm({ schema, initialValues: { title: '' }, onSubmit });
  return (
    <FormScreen form={form} submitLabel="Хадгалах">
      <FormTextField name="title" label="Гарчиг" />
    </FormScreen>
  );
}

async function renderFilledForm(onSubmit: () => unknown) {
  render(
    <ConfirmProvider>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Main' }, { name: 'Form' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Main">{() => null}</Stack.Screen>
          <Stack.Screen name="Form">{() => <TitleForm onSubmit={onSubmit} />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </ConfirmProvider>,
  );
  await fireEventAsync.changeText(screen.getByLabelText('Гарчиг'), ' Бариста ');
}

async function pressButton(name: string) {
  await fireEventAsync.press(screen.getByRole('button', { name }));
}

test('submits the parsed values once on a double tap', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await renderFilledForm(onSubmit);
  await pressButton('Хадгалах');
  await pressButton('Хадгалах');
  expect(onSubmit.mock.calls).toEqual([[{ title: 'Бариста' }]]);
});

test('disables the back swipe during a submission', async () => {
  await renderFilledForm(() => new Promise(() => {}));
  await pressButton('Хадгалах');
  expect(navigationRef.getCurrentOptions()).toMatchObject({ gestureEnabled: false });
});

test('explains a rejected submission beside the kept input', async () => {
  await renderFilledForm(() => Promise.reject(new AppError('forbidden', 'Denied')));
  await pressButton('Хадгалах');
  expect(screen.getByText('Танд энэ үйлдлийг хийх эрх алга.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Гарчиг')).toHaveDisplayValue(/Бариста/);
});

test('stays on the form when the user declines to discard', async () => {
  await renderFilledForm(jest.fn());
  await pressButton('Буцах');
  await pressButton('Үргэлжлүүлэн засах');
  expect(navigationRef.getCurrentRoute()?.name).toBe('Form');
});

test('leaves the form when the user discards', async () => {
  await renderFilledForm(jest.fn());
  await pressButton('Буцах');
  await pressButton('Гарах');
  expect(navigationRef.getCurrentRoute()?.name).toBe('Main');
});

test('leaves without a question after a successful submission', async () => {
  await renderFilledForm(jest.fn());
  await pressButton('Хадгалах');
  await pressButton('Буцах');
  expect(navigationRef.getCurrentRoute()?.name).toBe('Main');
});

test('leaves without a question when onSubmit navigates back at once', async () => {
  await renderFilledForm(() => navigationRef.goBack());
  await pressButton('Хадгалах');
  expect(navigationRef.getCurrentRoute()?.name).toBe('Main');
});
