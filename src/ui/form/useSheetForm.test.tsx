import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type } from 'arktype';
import { Button } from 'react-native';

import { FakeToasts } from '../../../test/fakes/FakeToasts';
import { PlatformContext } from '../PlatformContext';
import { useSheetForm } from './useSheetForm';

const Stack = createNativeStackNavigator();
const INITIAL_STATE = { routes: [{ name: 'Home' }, { name: 'List' }, { name: 'Form' }] };

function EmptyScreen() {
  return null;
}

/** Opens a form above two screens and presses Save. The save is pending until `finishSave`. */
async function startSave() {
  const navigation = createNavigationContainerRef();
  const { promise, resolve } = Promise.withResolvers();
  function FormScreen() {
    const form = useSheetForm({ schema: type({}), defaultValues: {}, save: () => promise });
    return <Button title="Save" onPress={form.submit} />;
  }
  await render(
    <PlatformContext value={{ toasts: new FakeToasts() }}>
      <NavigationContainer ref={navigation} initialState={INITIAL_STATE}>
        <Stack.Navigator>
          <Stack.Screen name="Home" component={EmptyScreen} />
          <Stack.Screen name="List" component={EmptyScreen} />
          <Stack.Screen name="Form" component={FormScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </PlatformContext>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return { navigation, finishSave: () => act(async () => resolve(true)) };
}

test('closes the sheet when the save finishes', async () => {
  const { navigation, finishSave } = await startSave();

  await finishSave();

  expect(navigation.getCurrentRoute().name).toBe('List');
});

test('keeps the previous screen open when the sheet was closed during the save', async () => {
  const { navigation, finishSave } = await startSave();
  await act(() => navigation.goBack());

  await finishSave();

  expect(navigation.getCurrentRoute().name).toBe('List');
});
