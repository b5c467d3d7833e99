import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {ScrollFrame, type ScrollFrameProps} from 'components/watch/ScrollFrame';

interface Props extends Omit<ScrollFrameProps, 'children'> {
  children: ReactNode;
}

/** A short scrolling column. A long one needs `ScrollFrame` with a `FlatList`. */
export function WatchList({children, ...frameProps}: Props) {
  return (
    <ScrollFrame {...frameProps}>
      {scrollProps => <ScrollView {...scrollProps}>{children}</ScrollView>}
    </ScrollFrame>
  );
}
