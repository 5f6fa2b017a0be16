import { useState } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';

/** A scrolling view that the keyboard can reach whenever it has something to scroll. */
export function Scroller({ onRefresh, style, ...props }) {
  const side = props.horizontal ? 'width' : 'height';
  const [frame, setFrame] = useState(Infinity);
  const [content, setContent] = useState(0);
  const reachable = Platform.OS === 'web' && {
    tabIndex: content > frame ? 0 : undefined,
    onLayout: event => setFrame(event.nativeEvent.layout[side]),
    onContentSizeChange: (width, height) => setContent({ width, height }[side]),
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      style={[styles.scroller, style]}
      {...reachable}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ scroller: { outlineOffset: -2 } });
