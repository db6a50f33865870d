import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { File } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { AppState, BackHandler, Platform } from 'react-native';
import {
  currentScreen,
  followLink,
  goTo,
  goToOwnerScreen,
  grill,
  layOut,
  moveApp,
  press,
  sees,
  sendEvent,
  server,
  startSignedIn,
  startSignedOut,
} from './device';

const isAndroid = Platform.OS === 'android';

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

async function pick(date) {
  const { onValueChange } = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => onValueChange({}, date));
  if (!isAndroid) await press('Done');
}

test('a self-hosted server can be chosen, a link waits for the sign-in, and the token goes to the keychain alone', async () => {
  await startSignedOut();
  fireEvent.changeText(screen.getByLabelText('Server address'), ` ${server.url.toUpperCase()}/app/ `);
  await press('Use this server');
  for (const [link, text, back] of [
    ['E-mail me a sign-in code', 'Send code', 'Use my password'],
    ['Create account', 'At least 8 characters.', 'I already have an account'],
  ]) {
    await press(link);
    await sees(text);
    await press(back);
  }
  fireEvent.changeText(screen.getByLabelText('E-mail'), server.login.email);
  fireEvent.changeText(screen.getByLabelText('Password'), server.login.password);
  await followLink(`tillsight://restaurants/${grill.id}/staff`);
  await press('Sign in');
  await sees('On shift now');

  const { token } = JSON.parse(await SecureStore.getItemAsync('tillsight.session')).state;
  expect(token).toHaveLength(43);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

// On a device, text outside a Text is a crash.
function strayText(node = screen.toJSON(), parent) {
  if (typeof node === 'string') return parent === 'Text' ? [] : [node];
  return [node]
    .flat()
    .flatMap((each) => (each.children ?? []).flatMap((child) => strayText(child, each.type)));
}

test('every screen renders', async () => {
  await startSignedIn();
  async function expectShown(text) {
    await waitFor(() => {
      layOut();
      screen.getAllByText(text);
    });
    expect(strayText()).toEqual([]);
  }
  for (const [name, text, params] of [
    ['Account', 'Change password'],
    ['LinkRestaurant', 'EUR · Euro'],
    ['LinkRestaurant', 'Regenerate code', { restaurantId: grill.id }],
  ]) {
    await goToOwnerScreen(name, params);
    await expectShown(text);
  }
  const texts = {
    Dashboard: 'Latest alerts',
    Bills: 'History',
    Tables: 'Dining room',
    Staff: 'Clocked in',
    Stock: 'Write-off history',
    Alerts: 'Your note',
    Settings: 'Daily summary',
    Revenue: 'Top dishes',
    Profit: 'Cost of goods',
    Cash: 'Cash sale',
    LossWatch: 'By waiter',
    Connection: 'What your till sends',
  };
  for (const [name, text] of Object.entries(texts)) {
    await goTo(name);
    await expectShown(text);
  }
});

test('the date and time pickers give the day and time that were picked, whatever the device’s zone', async () => {
  await startSignedIn();
  await goTo('Dashboard');
  await press('Today, Fri 12 Jun');
  await pick(new Date(2026, 5, 10, 0, 30));
  await sees('Wed 10 Jun');

  await goTo('Settings');
  fireEvent(await screen.findByLabelText('Quiet hours'), 'valueChange', true);
  fireEvent.press(await screen.findByLabelText(/^End: /));
  await pick(new Date(2000, 0, 1, 6, 15));
  await sees('06:15');
});

test('a denied permission offers system settings, and is read again on return', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await startSignedIn();
  await goTo('Settings');
  await sees('Allow notifications');
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await press('Allow notifications');
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);

  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await moveApp('active');
  await waitFor(() => expect(screen.queryByText('Open system settings')).toBeNull());
});

test('an alert sounds in front, is a notification in the background, and a tap opens it', async () => {
  await startSignedIn();
  await waitFor(() => expect(Notifications.setBadgeCountAsync).toHaveBeenCalled());
  const [unread] = Notifications.setBadgeCountAsync.mock.lastCall;
  await sendEvent('dish_removed', { billId: 'x', dishName: 'Soup' });
  await sees('Soup removed');
  await waitFor(() => expect(Haptics.notificationAsync).toHaveBeenCalled());
  expect(createAudioPlayer().play).toHaveBeenCalled();

  await moveApp('background');
  await sendEvent('dish_removed', { billId: 'x', dishName: 'Cake', reason: 'Burnt' });
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [{ content, trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect([content.title, trigger]).toEqual(['Cake removed', isAndroid ? { channelId: 'alerts' } : null]);
  expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(unread + 2);

  await moveApp('active');
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => onTap({ notification: { request: { content } } }));
  await sees('Burnt');
});

test('a tap that starts the app opens its restaurant’s alerts', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { restaurantId: grill.id } } } },
  });
  await startSignedIn();
  await sees('Mark all read');
});

test('an export goes to the share sheet whole', async () => {
  await startSignedIn();
  await goTo('Revenue');
  await press('Export');
  await press('One row for each bill and refund');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const text = Buffer.from(await new File(shareAsync.mock.lastCall[0]).bytes()).toString();
  expect(text).toMatch(/^\ufeffDate,Time[^]+Zoë/);
});

test('the back button retraces the owner’s steps', async () => {
  const listeners = jest.spyOn(BackHandler, 'addEventListener');
  await startSignedIn();
  await goTo('Dashboard');
  await press('Profit today');
  await sees('Cost of goods');
  for (const name of ['Dashboard', 'Restaurants']) {
    await act(async () => listeners.mock.lastCall[1]());
    expect(currentScreen()).toBe(name);
  }
});
