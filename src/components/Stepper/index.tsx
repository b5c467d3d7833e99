import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {StepButton} from 'components/StepButton';
import type {Range} from 'domain/numbers';
import {t} from 'i18n';
import {createStyleHook, MIN_TOUCH_SIZE} from 'theme';

interface Props {
  name: string;
  value: number;
  range: Range;
  onChange(value: number): void;
  borderRadius?: number;
  /** The display of `value`, between the two buttons. */
  children: ReactNode;
}

export function Stepper({
  name,
  value,
  range,
  onChange,
  borderRadius,
  children,
}: Props) {
  const styles = useStyles();

  function renderButton(delta: 1 | -1) {
    const nextValue = value + delta;
    const isInRange = nextValue >= range.min && nextValue <= range.max;
    return (
      <StepButton
        label={t(delta > 0 ? 'common.increase' : 'common.decrease', {name})}
        disabled={!isInRange}
        borderRadius={borderRadius}
        style={styles.button}
        onStep={() => {
          if (isInRange) {
            onChange(nextValue);
          }
          return isInRange;
        }}>
        <Icon glyph={delta > 0 ? Plus : Minus} size={20} />
      </StepButton>
    );
  }

  return (
    <View style={styles.row}>
      {renderButton(-1)}
      {children}
      {renderButton(1)}
    </View>
  );
}

const useStyles = createStyleHook(({scale}) => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  button: {width: scale(MIN_TOUCH_SIZE), height: scale(MIN_TOUCH_SIZE)},
}));
