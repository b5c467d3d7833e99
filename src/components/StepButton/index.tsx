import {useEffect, useEffectEvent, useState} from 'react';
import {Button, type ButtonProps} from 'components/Button';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 140;

interface Props extends ButtonProps {
  /** Returns false at a limit, which ends the repetition. */
  onStep(): boolean;
}

/** Steps once on a tap and repeatedly while held. */
export function StepButton({onStep, ...buttonProps}: Props) {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatStep = useEffectEvent(() => {
    if (!onStep()) {
      setIsRepeating(false);
    }
  });

  useEffect(() => {
    if (!isRepeating) {
      return;
    }
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);

  return (
    <Button
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep()}
      onLongPress={() => setIsRepeating(onStep())}
      onPressOut={() => setIsRepeating(false)}
      {...buttonProps}
    />
  );
}
