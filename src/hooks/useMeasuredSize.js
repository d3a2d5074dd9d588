import { useState } from 'react';

/** Returns a view's `dimension` ('width' or 'height', 0 until measured) and its onLayout. */
export function useMeasuredSize(dimension) {
  const [size, setSize] = useState(0);
  return [size, (event) => setSize(event.nativeEvent.layout[dimension])];
}
