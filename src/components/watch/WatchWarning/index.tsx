import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {Glyph} from 'components/Icon';
import {PillButton} from 'components/watch/PillButton';
import {WatchMessage} from 'components/watch/WatchMessage';
import {createStyleHook} from 'theme';

interface Props {
  glyph?: Glyph;
  message: string;
  actionLabel: string;
  onAction(): void;
}

export function WatchWarning({
  glyph = TriangleAlert,
  message,
  actionLabel,
  onAction,
}: Props) {
  const styles = useStyles();
  return (
    <WatchMessage glyph={glyph} title={message}>
      <PillButton
        label={actionLabel}
        onTap={() => onAction()}
        style={styles.button}
      />
    </WatchMessage>
  );
}

const useStyles = createStyleHook(({scale}) => ({
  button: {width: scale(104)},
}));
