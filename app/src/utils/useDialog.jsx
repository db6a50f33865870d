import { useState } from 'react';

/** Gives `[element, open]` for a dialog component that takes `onClose`. */
export function useDialog(DialogComponent, props) {
  const [isOpen, setIsOpen] = useState(false);
  return [
    isOpen && <DialogComponent key="dialog" {...props} onClose={() => setIsOpen(false)} />,
    () => setIsOpen(true),
  ];
}
