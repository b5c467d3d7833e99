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
    <WatchList contentStyle={styles.content}>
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
    </WatchList>
  );
}

const useStyles = createStyleHook(({scale}) => ({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: scale(18),
    paddingBottom: scale(18),
    paddingHorizontal: scale(12),
  },
  warning: {maxWidth: scale(152)},
  question: {maxWidth: scale(124), paddingTop: scale(6)},
  buttons: {alignSelf: 'stretch', alignItems: 'center', paddingTop: scale(4)},
}));
