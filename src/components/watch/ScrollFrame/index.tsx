import {useState, type ReactNode} from 'react';
import {
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors, createStyleHook} from 'theme';
import {ScrollIndicator} from './ScrollIndicator';

export interface ScrollFrameProps {
  /** Pinned below the list. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children(scrollProps: ScrollViewProps): ReactNode;
}

/** Fits a scroll view to the round display: its padding, indicator and footer. */
export function ScrollFrame({
  footer,
  contentStyle,
  children,
}: ScrollFrameProps) {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const isScrollable = viewportHeight > 0 && contentHeight > viewportHeight + 1;

  return (
    <View style={styles.frame}>
      {children({
        keyboardShouldPersistTaps: 'handled',
        showsVerticalScrollIndicator: false,
        scrollEventThrottle: 32,
        onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
        onContentSizeChange: (_width, height) => setContentHeight(height),
        onScroll: event => setScrollOffset(event.nativeEvent.contentOffset.y),
        contentContainerStyle: [
          styles.content,
          footer ? styles.aboveFooter : styles.aboveEdge,
          contentStyle,
        ],
      })}
      {footer && <View style={styles.footer}>{footer}</View>}
      {isScrollable && (
        <ScrollIndicator
          visibleFraction={viewportHeight / contentHeight}
          scrolledFraction={scrollOffset / (contentHeight - viewportHeight)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({scale}) => ({
  frame: {flex: 1},
  content: {
    flexGrow: 1,
    gap: scale(4),
    paddingTop: scale(12),
    paddingHorizontal: scale(18),
  },
  // The shadow fades out the rows that scroll under the footer.
  footer: {
    backgroundColor: colors.background,
    boxShadow: `0 0 ${scale(7)}px ${scale(6)}px ${colors.background}`,
  },
  aboveFooter: {paddingBottom: scale(16)},
  aboveEdge: {paddingBottom: scale(44)},
}));
