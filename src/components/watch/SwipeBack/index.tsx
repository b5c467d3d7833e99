import {useState, type ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useHorizontalSwipe} from 'components/watch/hooks/useHorizontalSwipe';
import {createTransition} from 'components/watch/transition';
import {colors, useDisplay} from 'theme';

/** Long enough that a sleeve or a sliding tap does not leave the screen. */
const BACK_DISTANCE = 72;

interface Props {
  onBack(): void;
  children: ReactNode;
}

export function SwipeBack({onBack, children}: Props) {
  const {scale} = useDisplay();
  const [offset] = useState(() => new Animated.Value(0));
  const swipeProps = useHorizontalSwipe({
    // Left swipes too, so that none reaches the screen behind a dialog.
    canStart: () => true,
    onMove: distance => offset.setValue(Math.max(0, distance)),
    onEnd(distance) {
      if (distance >= scale(BACK_DISTANCE)) {
        onBack();
      }
      createTransition(offset, 0).start();
    },
  });

  return (
    <View style={styles.frame} {...swipeProps}>
      <Animated.View
        style={[styles.content, {transform: [{translateX: offset}]}]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
  content: {flex: 1},
});
