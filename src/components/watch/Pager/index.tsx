import {useEffect, useState, type ReactElement} from 'react';
import {Animated, View} from 'react-native';
import {useHorizontalSwipe} from 'components/watch/hooks/useHorizontalSwipe';
import {createTransition} from 'components/watch/transition';
import {Visibility} from 'components/watch/Visibility';
import {clamp} from 'domain/numbers';
import {useDisplay, WATCH_BASE_DIAMETER} from 'theme';
import {PageIndicator} from './PageIndicator';
import {useStyles} from './styles';

const PAGE_CHANGE_DISTANCE = 28;

interface Props {
  /** Each needs a `key`. */
  pages: ReactElement[];
  pageIndex: number;
  onPageChange(pageIndex: number): void;
}

export function Pager({pages, pageIndex, onPageChange}: Props) {
  const styles = useStyles();
  const {scale} = useDisplay();
  const pageWidth = scale(WATCH_BASE_DIAMETER);
  const lastIndex = pages.length - 1;
  const restingOffset = -pageIndex * pageWidth;
  const [offset] = useState(() => new Animated.Value(restingOffset));
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (!isDragging) {
      createTransition(offset, restingOffset).start();
    }
  }, [isDragging, offset, restingOffset]);

  const swipeProps = useHorizontalSwipe({
    // A right swipe on the first page is left to `SwipeBack`.
    canStart: distance => distance < 0 || pageIndex > 0,
    onMove(distance) {
      setIsDragging(true);
      offset.setValue(
        clamp(restingOffset + distance, -lastIndex * pageWidth, 0),
      );
    },
    onEnd(distance) {
      setIsDragging(false);
      if (Math.abs(distance) > scale(PAGE_CHANGE_DISTANCE)) {
        onPageChange(clamp(pageIndex - Math.sign(distance), 0, lastIndex));
      }
    },
  });

  return (
    <View style={styles.viewport} {...swipeProps}>
      <Animated.View
        style={[
          styles.track,
          {width: pages.length * pageWidth, transform: [{translateX: offset}]},
        ]}>
        {pages.map((page, index) => (
          <View
            key={page.key}
            aria-hidden={index !== pageIndex}
            style={styles.page}>
            <Visibility isVisible={index === pageIndex || isDragging}>
              {page}
            </Visibility>
          </View>
        ))}
      </Animated.View>
      <PageIndicator pageCount={pages.length} pageIndex={pageIndex} />
    </View>
  );
}
