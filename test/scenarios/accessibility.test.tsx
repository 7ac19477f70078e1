import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { COLORS } from '../../src/ui/tokens';
import { listLowContrastPairs, MIN_TEXT_CONTRAST } from '../support/contrast';
import {
  enterText,
  pressButton,
  renderApp,
  renderBinderTab,
  renderMoreEntry,
} from '../support/renderApp';
import { SCREEN_NAMES, TAB_NAMES, visitEveryScreen } from '../support/screenVisits';
import { createDeviceWithBinder, createSignedInDevice } from '../support/testDevice';

describe('every screen', () => {
  let visits;
  beforeAll(async () => {
    // Only in the dark scheme does each token have a color of its own.
    visits = await visitEveryScreen({ colorScheme: 'dark', uses24HourClock: true });
  }, 180_000);

  const listElements = () =>
    [...visits].flatMap(([screenName, elements]) =>
      elements.map((element) => ({ screenName, ...element })),
    );
  const listControls = () =>
    listElements().filter(({ isControl, isHidden }) => isControl && !isHidden);
  const findTokenName = (color) =>
    Object.keys(COLORS.dark).find((name) => COLORS.dark[name] === color);

  test('is visited', () => {
    expect([...visits.keys()]).toEqual([...TAB_NAMES, ...SCREEN_NAMES]);
  });

  test('opens without a failure', () => {
    expect(listElements().filter(({ text }) => text === 'This screen didn’t open')).toEqual([]);
  });

  test('has a heading', () => {
    const namesWithoutHeading = [...visits.keys()].filter(
      (name) => !visits.get(name).some(({ role, isHidden }) => role === 'heading' && !isHidden),
    );

    expect(namesWithoutHeading).toEqual([]);
  });

  test('labels each control', () => {
    expect(listControls().map(({ label }) => label)).toContain('Today tab');
    expect(listControls().filter(({ label }) => label.trim() === '')).toEqual([]);
  });

  test('gives each control a role', () => {
    expect(listControls().filter(({ type, role }) => type !== 'TextInput' && !role)).toEqual([]);
  });

  test('keeps each control outside grouped elements, where VoiceOver cannot reach it', () => {
    expect(listControls().filter((control) => control.isNestedInAccessibleElement)).toEqual([]);
  });

  test('draws text with enough contrast in both color schemes', () => {
    const pairs = listElements()
      .filter(({ color }) => color !== undefined)
      .map(({ color, backgroundColor }) => ({
        foreground: findTokenName(color),
        background: findTokenName(backgroundColor),
      }));

    expect(pairs.length).toBeGreaterThan(visits.size);
    expect(listLowContrastPairs(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('follows a 24-hour clock', () => {
    const texts = listElements().flatMap(
      ({ screenName, text, label }) => `${screenName}: ${text} ${label}`,
    );

    expect(texts).toContainEqual(expect.stringContaining('18:00'));
    expect(texts.filter((text) => /\d\s?[AP]M\b/i.test(text))).toEqual([]);
  });
});

test('announces a field’s error with its label', async () => {
  await renderApp(await createSignedInDevice());
  await pressButton('Add binder');

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'What you call them: Enter what you call them, like Mom.',
  );
});

test('hides the warning about invalid fields once the form is saved', async () => {
  await renderApp(await createSignedInDevice());
  await pressButton('Add binder');
  await pressButton('Save');
  expect(screen.getByText(/^Not saved yet/)).toBeVisible();

  await enterText('What you call them', 'Dad');
  await enterText('What the family calls you', 'Sam');
  await pressButton('Save');

  expect(screen.queryByText(/^Not saved yet/)).toBeNull();
});

test('names the screen that the back button returns to', async () => {
  await renderMoreEntry(await createDeviceWithBinder(), 'Tasks');

  expect(screen.getByRole('button', { name: 'Back to More' })).toHaveTextContent('More');
});

test.each([
  [true, 'fade'],
  [false, 'default'],
])('with Reduce Motion %s, screens open with the %s animation', async (isEnabled, expected) => {
  const device = await createDeviceWithBinder();
  device.platform.device.setState({ isReduceMotionEnabled: isEnabled });

  await renderBinderTab(device);

  const nativeScreens = screen.container.queryAll(({ props }) => 'stackAnimation' in props);
  expect(nativeScreens.map(({ props }) => props.stackAnimation)).toEqual([expected, expected]);
});
