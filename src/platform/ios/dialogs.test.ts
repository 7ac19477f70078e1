import { ActionSheetIOS, Alert } from 'react-native';

import { createDialogs } from './dialogs';
import { ModalTransitions } from './ModalTransitions';

const dialogs = createDialogs(new ModalTransitions());
const request = {
  title: 'Page 1',
  actions: [
    { value: 'move', label: 'Move' },
    { value: 'delete', label: 'Delete', isDestructive: true },
  ],
  cancelLabel: 'Cancel',
};

function selectSheetOption(label) {
  return jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, onSelect) => onSelect(options.indexOf(label)));
}

describe.each([
  ['Delete', 'delete'],
  ['Cancel', null],
])('selecting %s', (label, expectedValue) => {
  test(`resolves an alert with ${expectedValue}`, async () => {
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((_title, _message, buttons) =>
        buttons.find(({ text }) => text === label).onPress(),
      );

    expect(await dialogs.showAlert(request)).toBe(expectedValue);
  });

  test(`resolves an action sheet with ${expectedValue}`, async () => {
    selectSheetOption(label);

    expect(await dialogs.showActionSheet(request)).toBe(expectedValue);
  });
});

test('marks the destructive and cancel options of an action sheet', async () => {
  const showSheet = selectSheetOption('Move');

  await dialogs.showActionSheet(request);

  expect(showSheet.mock.lastCall[0]).toMatchObject({
    destructiveButtonIndex: [1],
    cancelButtonIndex: 2,
  });
});
