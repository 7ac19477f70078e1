import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { clearTimers } from 'mobx-react-lite';

import { AppRoot } from '../../src/AppRoot';
import { FakeDialogHost } from '../fakes/FakeDialogs';

// A render that never commits leaves mobx with a 10-second cleanup timer.
afterAll(() => clearTimers());

const TAB_CHANGE_LABEL = /^Open binder| tab$/;
const TAB_TRANSITION_MS = 80;

/** The tab navigator updates its state from real timers of 16 and 32 ms, which must fire inside `act`. */
export async function waitForTabTransition() {
  await act(() => new Promise((resolve) => setTimeout(resolve, TAB_TRANSITION_MS)));
}

/** Settles every promise that does not wait on the fake clock, and runs a list's first frame. */
export async function flushPromises() {
  await act(() => new Promise((resolve) => setTimeout(() => setImmediate(resolve), 0)));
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
  const control = await screen.findByRole(role, { name });
  const label = control.props['aria-label'] ?? control.props.accessibilityLabel;
  await fireEvent.press(control);
  await flushPromises();
  if (TAB_CHANGE_LABEL.test(label)) await waitForTabTransition();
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

/** Renders the app and opens the emergency packet from Home. */
export async function renderPacket(device) {
  await renderApp(device);
  await pressButton('Emergency packet for Mom');
}

/** Renders the app and opens an entry of the More tab, such as `Tasks`. */
export async function renderMoreEntry(device, entryLabel) {
  await renderBinderTab(device, 'More');
  await pressButton(new RegExp(`^${entryLabel}`));
}
