import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';

import { AppProviders } from '@/AppProviders';
import { MatrixImage } from '@/components/codes/MatrixImage';

import { createEventChannel } from '../../dev/eventChannel';
import { createTestDevice } from './createTestDevice';
import { decodeMatrix } from './decodeMatrix';
import { setDeviceLanguages } from './fakeLocalization';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const appStateChannel = createEventChannel();

/** Runs `action` and everything that it schedules for the next frames. */
export async function runAction(action) {
  await act(async () => {
    action();
  });
  await act(() => jest.advanceTimersByTimeAsync(50));
}

function applyWindow(overrides) {
  const window = { ...PHONE_WINDOW, ...overrides };
  Dimensions.set({ window, screen: window });
}

/** Renders the real routes on `device`, or on a new test device made from the other options. */
export async function launchApp({ url = '/', window, languages = ['en-US'], ...options } = {}) {
  const device = options.device ?? createTestDevice(options);
  applyWindow(window);
  setDeviceLanguages(languages);
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => ({
    remove: appStateChannel.addListener(listener),
  }));

  renderRouter('app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={device.services}>{children}</AppProviders>,
  });
  await runAction(() => {});
  return device;
}

export async function relaunchApp(device) {
  screen.unmount();
  await launchApp({ device });
}

export async function pressButton(name) {
  const button = screen.getAllByRole('button', { name }).at(-1);
  await runAction(() => fireEvent.press(button));
}

function getTab(options) {
  return within(screen.getByTestId('page-indicator')).getByRole('button', options);
}

export async function pressTab(name) {
  await runAction(() => fireEvent.press(getTab({ name })));
}

export async function toggleField(name) {
  await runAction(() => fireEvent.press(screen.getByRole('switch', { name })));
}

/** Opens the current page's editor, toggles the fields named in `names`, and saves. */
export async function saveToggledFields(...names) {
  await pressButton('Edit');
  for (const name of names) {
    await toggleField(name);
  }
  await pressButton('Save');
}

export async function swipeToPage(position) {
  const pager = screen.getByTestId('code-pager');
  await runAction(() => fireEvent(pager, 'pageSelected', { nativeEvent: { position } }));
}

export async function resizeWindow(window) {
  await runAction(() => applyWindow(window));
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await runAction(() => appStateChannel.emitEvent(appState));
}

export function getSelectedTabName() {
  return getTab({ selected: true }).props.accessibilityLabel;
}

/** Decodes the matrix that the current page draws. */
export async function scanCode() {
  const { matrix } = screen.getByRole('img').findByType(MatrixImage).props;
  return (await decodeMatrix(matrix)).text;
}
