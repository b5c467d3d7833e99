import {useState, type ReactNode} from 'react';
import {ScrollView, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, createStyleHook} from 'theme';
import {ScrollIndicator} from './ScrollIndicator';

interface Props {
  /** Pinned below the list. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrolling column whose ends can reach the wide part of the round display. */
export function WatchList({footer, contentStyle, children}: Props) {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const isScrollable = viewportHeight > 0 && contentHeight > viewportHeight + 1;

  return (
    <View style={styles.frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={event => setScrollOffset(event.nativeEvent.contentOffset.y)}
        contentContainerStyle={[
          styles.content,
          footer ? styles.aboveFooter : styles.aboveEdge,
          contentStyle,
        ]}>
        {children}
      </ScrollView>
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
    boxShadow: `0 ${scale(-3)}px ${scale(10)}px ${scale(9)}px ${colors.background}`,
  },
  aboveFooter: {paddingBottom: scale(16)},
  aboveEdge: {paddingBottom: scale(44)},
}));
