import { useState } from 'react';

/** Gives a view's size and its `onLayout`. A hidden screen measures 0, which is ignored so that it keeps its shape. */
export function useMeasured() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [size, ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)];
}
