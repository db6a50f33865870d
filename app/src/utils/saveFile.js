import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** Hands the owner a CSV file: a download in a browser, the share sheet on a device. */
export async function saveCsv(name, bytes) {
  if (Platform.OS === 'web') {
    const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
    return;
  }
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

/** The receiving app reads a shared file later, so they are removed only at sign-out. */
export function removeSavedFiles() {
  if (Platform.OS === 'web') return;
  for (const file of Paths.cache.list()) if (file.name.endsWith('.csv')) file.delete();
}
