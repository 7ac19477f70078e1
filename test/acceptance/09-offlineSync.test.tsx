import { act, screen } from '@testing-library/react-native';

import { enterText, flushPromises, pressButton, renderBinderTab } from '../support/renderApp';
import { createSharedBinderFixture, setOnline } from '../support/sharedBinderFixtures';

test('a note written offline is pending until reconnection, then reaches another member', async () => {
  const { ownerDevice, memberDevice } = await createSharedBinderFixture();
  setOnline(ownerDevice, false);
  await renderBinderTab(ownerDevice);

  await pressButton('Log a note');
  await enterText('Note', 'Walked to the mailbox.');
  await pressButton('Save');
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();

  await act(() => setOnline(ownerDevice, true));
  await flushPromises();
  expect(screen.queryByText('Pending sync')).toBeNull();

  await screen.unmount();
  await renderBinderTab(memberDevice, 'Log');
  expect(screen.getByText('Walked to the mailbox.')).toBeOnTheScreen();
});
