import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';
import sound from '../../assets/chime.wav';

const AT_MOST_EVERY_MS = 2000;

let player;
let lastAt = 0;

/** A short sound and a haptic. It respects the silent switch and leaves the owner's music playing. */
export async function chime() {
  // A browser allows neither until the page has been touched.
  if (Platform.OS === 'web' && !navigator.userActivation?.hasBeenActive) return;
  if (Date.now() - lastAt < AT_MOST_EVERY_MS) return;
  lastAt = Date.now();
  if (!player) {
    player = createAudioPlayer(sound);
    await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  }
  await player.seekTo(0);
  player.play();
  await notificationAsync(NotificationFeedbackType.Warning);
}
