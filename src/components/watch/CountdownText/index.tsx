import {Text} from 'components/Text';
import {useCountdown} from 'components/watch/hooks/useTimeSample';
import {SECOND_MS} from 'domain/numbers';
import {roundUpToSeconds} from 'domain/rounding';
import {formatCountdown} from 'i18n';

interface Props {
  endsAt: number | null;
  size: number;
  testID?: string;
}

/** A deadline as mm:ss, red at zero. */
export function CountdownText({endsAt, size, testID}: Props) {
  const remainingSec = useCountdown(endsAt, roundUpToSeconds);
  return (
    <Text
      testID={testID}
      size={size}
      weight="black"
      color={remainingSec === 0 ? 'critical' : 'text'}
      isFixedSize>
      {formatCountdown(remainingSec * SECOND_MS)}
    </Text>
  );
}
