import { cx } from 'class-variance-authority';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useAdapters } from '../hooks/useAdapters';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HOLD_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 120;

interface StepButtonProps {
  direction: 'decrease' | 'increase';
  label: string;
  isDisabled: boolean;
  onStep: () => void;
}

/** Steps once on a tap, and repeatedly while it is held. */
export function StepButton({ direction, label, isDisabled, onStep }: StepButtonProps): ReactNode {
  const { haptics } = useAdapters();
  const [isHeld, setIsHeld] = useState(false);
  const isIncrease = direction === 'increase';

  // A button that reaches its limit during a hold may never receive onPressOut.
  if (isHeld && isDisabled) {
    setIsHeld(false);
  }

  function handleStep(): void {
    haptics.playFeedback('tap');
    onStep();
  }

  const repeatStep = useEffectEvent(handleStep);
  useEffect(() => {
    if (!isHeld) {
      return;
    }
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={handleStep}
      onLongPress={() => {
        handleStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      className={cx('rounded-field', isIncrease ? 'bg-primary' : 'bg-tint')}
      contentClassName="h-touch w-touch items-center justify-center"
    >
      <Icon
        icon={isIncrease ? Plus : Minus}
        color={isIncrease ? 'onPrimary' : 'primary'}
        size={24}
      />
    </Touchable>
  );
}
