import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { App } from '../../App';
import { TIMING } from '../../constants/timing';
import { createMemoryStore } from '../memoryStore';
import { recordsFor } from '../sampleRecords';
import { createFakeCamera } from '../standIns/fakeCamera';
import { createFakePhotos } from '../standIns/fakePhotos';
import { createFixedRecognizer } from '../standIns/fixedLines';

export function createPhone(observations = [], overrides = {}) {
  const photos = createFakePhotos();
  observations.forEach(
    ({ sourceImageUri: name }) => name && photos.kept.set(name, 'whole'),
  );
  return {
    priceStore: createMemoryStore(
      observations.length > 0 ? { put: recordsFor(observations) } : undefined,
    ),
    photos,
    camera: createFakeCamera(photos.shoot),
    recognizer: createFixedRecognizer(),
    regionCurrencies: ['THB'],
    ...overrides,
  };
}

export const wait = (ms: number = TIMING.doubleTap) =>
  act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app on `phone`, closing it first if it is running. */
export async function open(phone) {
  if (!screen.isDetached) {
    screen.unmount();
  }
  render(<App services={phone} />);
  await wait(0);
  await wait();
  return phone;
}

export const launch = (observations = [], overrides = {}) =>
  open(createPhone(observations, overrides));

export const savedPrices = phone => phone.priceStore.list('observations');

export const field = name => screen.getByLabelText(name);
export const button = name => screen.getAllByRole('button', { name }).at(-1);
export const isShown = text => screen.queryAllByText(text).length > 0;

export function sees(...texts) {
  texts.forEach(text => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

/** The names of the fields that are marked "check". */
export const marks = () =>
  screen
    .queryAllByLabelText(/^check: accept /)
    .map(mark => mark.props.accessibilityLabel.replace('check: accept ', ''));

export async function press(element) {
  fireEvent.press(element);
  await wait(0);
  await wait();
}

export async function tap(...names) {
  for (const name of names) {
    await press(button(name));
  }
}

export const choose = name => press(screen.getByRole('radio', { name }));
export const toggle = name => press(screen.getByRole('checkbox', { name }));

export async function type({ Unit: unit = undefined, ...fields }) {
  for (const [name, text] of Object.entries(fields)) {
    fireEvent.changeText(field(name), text);
    await wait(0);
  }
  if (unit) {
    await tap('More units', unit);
  }
}

export async function startTyping(fields) {
  await tap('Add price', 'Enter manually');
  await type(fields);
}

export async function addPrice(fields) {
  await startTyping(fields);
  await tap('Save');
}

export async function pickCurrency(code, label = 'Currency') {
  await tap(label);
  await type({ 'Search currencies': code });
  await tap(code);
}

export async function scan(phone, subject, lines) {
  phone.recognizer.lines = lines;
  await tap('Add price', `Scan ${subject}`, 'Take photo');
}

export async function swipeAway({ id }) {
  const row = screen.getByTestId(`swipe-${id}`);
  const layout = { x: 0, width: 400 };
  row
    .findAll(node => node.props.onLayout)
    .forEach(node => fireEvent(node, 'layout', { nativeEvent: { layout } }));
  await act(async () =>
    fireGestureHandler(row, [
      { state: State.ACTIVE, translationX: -20 },
      { state: State.END, translationX: -300, velocityX: 0 },
    ]),
  );
  await wait();
}

/** What stands with one of Current, Usual, Lowest and Highest. */
export const figure = name => screen.getByRole('group', { name });
