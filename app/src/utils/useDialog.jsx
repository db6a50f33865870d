import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/** Gives `[element, open]` for a dialog component that takes `onClose`. It closes when its screen is left. */
export function useDialog(DialogComponent, props) {
  const [isOpen, setIsOpen] = useState(false);
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', () => setIsOpen(false)), [screen]);
  return [
    isOpen && <DialogComponent key="dialog" {...props} onClose={() => setIsOpen(false)} />,
    () => setIsOpen(true),
  ];
}
