import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Pdf from 'react-native-pdf';

import { createViews } from './views';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('expo-image', () => ({ Image: jest.fn(() => null) }));
jest.mock('react-native-pdf', () => jest.fn(() => null));

const transitions = { recordStart: jest.fn() };
const { Announcement, DateTimePicker, FileImage, PdfView, SheetContainer } =
  createViews(transitions);

async function renderPicker(props) {
  await render(<DateTimePicker label="When" {...props} />);
  return NativeDateTimePicker.mock.lastCall[0];
}

test('queues an announcement once for each message', async () => {
  const { rerender } = await render(<Announcement message="Enter a name." />);

  await rerender(<Announcement message="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Enter a name.', { queue: true }],
  ]);
});

test.each([
  ['date', '1947-10-14'],
  ['time', '00:00'],
  ['time', '02:30'],
])('round-trips the %s value %s through UTC', async (mode, value) => {
  const onChange = jest.fn();
  const nativeProps = await renderPicker({ mode, value, onChange });

  nativeProps.onValueChange({}, nativeProps.value);

  expect(nativeProps.timeZoneName).toBe('UTC');
  expect(onChange).toHaveBeenCalledWith(value);
});

test('keeps a date selectable when it is both bounds', async () => {
  const date = '2027-01-11';

  const props = await renderPicker({
    mode: 'date',
    value: date,
    minimumDate: date,
    maximumDate: date,
  });

  expect(props.minimumDate < props.value && props.value < props.maximumDate).toBe(true);
});

test.each([
  { minimumDate: '2027-01-12' },
  { maximumDate: '2027-01-10' },
  { minimumDate: '2027-01-12', maximumDate: '2027-01-10' },
])('widens the range %j to include the value', async (bounds) => {
  const props = await renderPicker({ mode: 'date', value: '2027-01-11', ...bounds });

  expect(props.minimumDate > props.value).toBe(false);
  expect(props.maximumDate < props.value).toBe(false);
});

test('replaces the native picker when a bound changes', async () => {
  const onUnmount = jest.fn();
  NativeDateTimePicker.mockImplementation(function NativePicker() {
    useEffect(() => onUnmount, []);
    return null;
  });
  const createPicker = (date) => <DateTimePicker mode="date" value={date} maximumDate={date} />;
  const { rerender } = await render(createPicker('2027-01-11'));

  await rerender(createPicker('2027-01-12'));

  expect(onUnmount).toHaveBeenCalledTimes(1);
});

test('caches an image in memory only', async () => {
  await render(<FileImage uri="file:///a.jpg" label={null} contentFit="cover" />);

  expect(Image.mock.lastCall[0].cachePolicy).toBe('memory');
});

test('encodes a PDF name so that decoding twice restores a percent sign', async () => {
  await render(<PdfView uri="file:///100%25%20Rose.pdf" label="Packet" />);

  const { uri } = Pdf.mock.lastCall[0].source;

  expect(decodeURIComponent(decodeURIComponent(uri))).toBe('file:///100% Rose.pdf');
});

test('records a transition when a sheet closes', async () => {
  const { unmount } = await render(<SheetContainer />);
  transitions.recordStart.mockClear();

  await unmount();

  expect(transitions.recordStart).toHaveBeenCalledTimes(1);
});
