import { useCallback, useState } from 'react';

/** Returns `[width, handleLayout]`; `width` is 0 until the view has been measured. */
export default function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  const handleLayout = useCallback(event => setWidth(event.nativeEvent.layout.width), []);
  return [width, handleLayout];
}
