import * as Clipboard from 'expo-clipboard';
import { useEffect, useState } from 'react';

/** The props of a button that copies `text`, and says so for a moment. */
export function useCopy(text, label) {
  const [isCopied, setIsCopied] = useState(false);
  useEffect(() => {
    const timer = isCopied && setTimeout(() => setIsCopied(false), 2000);
    return () => clearTimeout(timer);
  }, [isCopied]);
  return {
    icon: isCopied ? 'checkmark' : 'copy-outline',
    label: isCopied ? 'Copied' : label,
    onPress: () => Clipboard.setStringAsync(text).then(setIsCopied),
  };
}
