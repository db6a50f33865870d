import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as SecureStore from 'expo-secure-store';
import { AppState, Dimensions, Linking, Platform } from 'react-native';
import { App } from '../../app/src/App';
import { navigationRef, openRestaurant } from '../../app/src/screens/(auth)/navigation';
import { usePreferences } from '../../app/src/sync/preferences';
import { endSession } from '../../app/src/sync/session';

const tablet = { width: 1180, height: 820, scale: 2, fontScale: 1 };
Dimensions.set({ window: tablet, screen: tablet });

const { url, now, [Platform.OS]: samples } = JSON.parse(process.env.NATIVE_TEST_SERVER);

export const server = { url, now, ...samples };
export const grill = server.restaurants['Harbour Grill'];

export const sees = async (text) => (await screen.findAllByText(text))[0];

export const press = async (text) => fireEvent.press((await screen.findAllByText(text)).at(-1));

export const currentScreen = () => navigationRef.getCurrentRoute()?.name;

export async function startSignedOut() {
  endSession();
  usePreferences.setState({ serverUrl: null });
  render(<App />);
  await sees('Your Tillsight server');
}

/** Starts the app as after a restart: signed in, from the keychain. */
export async function startSignedIn() {
  const { data: state } = await axios.post(`${server.url}/sessions`, server.login);
  await SecureStore.setItemAsync('tillsight.session', JSON.stringify({ state, version: 1 }));
  usePreferences.setState({ serverUrl: server.url });
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export const goTo = (name, params) => act(async () => openRestaurant(grill.id, name, params));

export const goToOwnerScreen = (name, params) => act(async () => navigationRef.navigate(name, params));

/** Gives a size to the views that measure themselves. */
export function layOut() {
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', {
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width: 600, height: 300 } },
    });
  }
}

export const moveApp = (state) =>
  act(async () => {
    AppState.currentState = state;
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener(state);
  });

export const followLink = (url) =>
  act(async () => {
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
  });

export function sendEvent(type, data) {
  const event = { id: `${Math.random()}`, type, occurredAt: new Date(server.now).toISOString(), data };
  return act(() =>
    axios.post(`${server.url}/events`, event, { headers: { Authorization: `Bearer ${grill.linkCode}` } }),
  );
}
