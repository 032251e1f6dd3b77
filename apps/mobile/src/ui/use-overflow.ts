import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Whether the content of the scroll view that is given `overflowProps` is taller than the view. */
export function useOverflow() {
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const overflowProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'> = {
    onLayout: ({ nativeEvent }) => setViewHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
  return { isOverflowing: Math.round(contentHeight) > Math.round(viewHeight), overflowProps };
}
