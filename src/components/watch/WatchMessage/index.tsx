import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type Glyph} from 'components/Icon';
import {Text} from 'components/Text';
import {ListMessage} from 'components/watch/ListMessage';
import {WatchList} from 'components/watch/WatchList';
import {createStyleHook} from 'theme';

export interface WatchMessageProps {
  glyph?: Glyph;
  title: string;
  detail?: string;
  /** The buttons. */
  children: ReactNode;
}

/** A question or a warning that fills the display and scrolls when it is long. */
export function WatchMessage({
  glyph,
  title,
  detail,
  children,
}: WatchMessageProps) {
  const styles = useStyles();
  return (
    <WatchList contentStyle={styles.list}>
      {/* Unclaimed, a touch would go to a dialog's Modal, and its swipe to the screen behind. */}
      <View style={styles.content} onStartShouldSetResponder={() => true}>
        {glyph && <Icon glyph={glyph} size={22} color="warning" />}
        <Text
          role="alert"
          size={glyph ? 13 : 14}
          isCentered
          style={glyph ? styles.warning : styles.question}>
          {title}
        </Text>
        {detail !== undefined && <ListMessage>{detail}</ListMessage>}
        <View style={styles.buttons}>{children}</View>
      </View>
    </WatchList>
  );
}

const useStyles = createStyleHook(({scale}) => ({
  list: {paddingTop: 0, paddingBottom: 0, paddingHorizontal: 0},
  content: {
    flexGrow: 1,
    gap: scale(4),
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: scale(18),
    paddingHorizontal: scale(12),
  },
  warning: {maxWidth: scale(152)},
  question: {maxWidth: scale(124), paddingTop: scale(6)},
  buttons: {alignSelf: 'stretch', alignItems: 'center', paddingTop: scale(4)},
}));
