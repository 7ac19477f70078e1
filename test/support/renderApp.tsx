import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppRoot } from '../../src/AppRoot';
import { FakeDialogHost } from '../fakes/FakeDialogs';

/** Lets every promise that does not wait on the fake clock settle. */
export async function flushPromises() {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

export async function renderApp({ platform, services }) {
  await render(
    <>
      <AppRoot services={services} />
      <FakeDialogHost dialogs={platform.dialogs} />
    </>,
  );
  await flushPromises();
}

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Replaces the value of a text field, date picker or time picker. */
export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

/** Renders the app and opens the only binder on `tabLabel`: Today, Meds, Log or More. */
export async function renderBinderTab(device, tabLabel = 'Today') {
  await renderApp(device);
  await pressButton(/^Open binder/);
  if (tabLabel !== 'Today') await pressButton(`${tabLabel} tab`);
}

/** Renders the app and opens an entry of the More tab, such as `Tasks`. */
export async function renderMoreEntry(device, entryLabel) {
  await renderBinderTab(device, 'More');
  await pressButton(new RegExp(`^${entryLabel}`));
}
