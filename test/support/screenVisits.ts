import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { useContext, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { installSampleFamily } from '../../dev/sample/installSampleFamily';
import { addDays, getLocalDate } from '../../src/domain/time';
import { FEATURES } from '../../src/navigation/features';
import { AppServices } from '../../src/services/AppServices';
import { flushPromises, renderApp, waitForTabTransition } from './renderApp';
import { createDevice } from './testDevice';

export const TAB_NAMES = ['Today', 'Medications', 'Log', 'More'];
export const SCREEN_NAMES = FEATURES.flatMap(({ screens }) => screens.map(({ name }) => name));

/** Holds every parameter of every route, since a screen ignores those of other screens. */
function createRouteParams(binderStore, nowMs) {
  const getFirstId = (type) => binderStore.listRecords(type)[0].id;
  const today = getLocalDate(nowMs, binderStore.timeZone);
  const medicationId = getFirstId('medication');
  return {
    binderId: binderStore.binderId,
    appointmentId: getFirstId('appointment'),
    contactId: getFirstId('contact'),
    date: addDays(today, -1),
    documentId: getFirstId('document'),
    doseEventId: getFirstId('doseEvent'),
    doseKeys: [{ medicationId, date: today, time: '18:00' }],
    invitationId: 'unknown',
    itemId: getFirstId('allergy'),
    itemType: 'allergy',
    kind: 'count',
    logEntryId: getFirstId('logEntry'),
    medicationId,
    range: { firstDate: addDays(today, -30), lastDate: today },
    taskId: getFirstId('task'),
  };
}

/** Renders the app with one more feature, whose effect exposes the navigation container. */
async function renderWithNavigation(device) {
  let container;
  function NavigationProbe() {
    const currentContainer = useContext(NavigationContainerRefContext);
    useEffect(() => void (container = currentContainer), [currentContainer]);
    return null;
  }
  FEATURES.push({ screens: [], Effects: NavigationProbe });
  await renderApp(device);
  FEATURES.pop();
  return container;
}

function findBackgroundColor(element) {
  if (!element) return undefined;
  return (
    StyleSheet.flatten(element.props.style)?.backgroundColor ?? findBackgroundColor(element.parent)
  );
}

function describeElement(element) {
  const { props, type, children } = element;
  return {
    type,
    isControl: type === 'TextInput' || Boolean(props.onClick ?? props.onPress),
    isHidden: isHiddenFromAccessibility(element),
    isNestedInAccessibleElement: hasAccessibleAncestor(element),
    role: props.role ?? props.accessibilityRole,
    label: props['aria-label'] ?? props.accessibilityLabel ?? '',
    text: children.filter((child) => typeof child === 'string').join(''),
    color: StyleSheet.flatten(props.style)?.color,
    backgroundColor: findBackgroundColor(element),
  };
}

function hasAccessibleAncestor({ parent }) {
  return Boolean(parent) && (parent.props.accessible === true || hasAccessibleAncestor(parent));
}

/** Opens each tab and registered screen of the sample binder. Maps its name to its elements. */
export async function visitEveryScreen(deviceState) {
  const { platform } = createDevice();
  platform.device.setState(deviceState);
  const binderStore = await installSampleFamily(platform, async () => new Uint8Array(1));
  // On the Family plan, the paywall closes at once.
  platform.purchases.setTier('free');
  const params = createRouteParams(binderStore, platform.clock.getNow());
  const container = await renderWithNavigation({ platform, services: new AppServices(platform) });

  const routes = [
    ...TAB_NAMES.map((name) => ({ name: 'BinderTabs', params: { ...params, screen: name } })),
    ...SCREEN_NAMES.map((name) => ({ name, params })),
  ];
  const visits = new Map();
  for (const route of routes) {
    await act(() => container.dispatch(CommonActions.reset({ routes: [route] })));
    await flushPromises();
    if (route.name === 'BinderTabs') await waitForTabTransition();
    const elements = screen.container.queryAll(() => true);
    visits.set(container.getCurrentRoute().name, elements.map(describeElement));
  }
  return visits;
}
