import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { WIZARD_STEPS } from '../../models/draft/draft';
import { useDraft } from './useDraft';

interface LazyStepProps {
  routeName: string;
  children: ReactNode;
}

/**
 * Mounts a step once it is shown or a back swipe could reveal it, so that resuming at a late step
 * neither loads the map nor asks for the location.
 */
export function LazyStep({ routeName, children }: LazyStepProps): ReactNode {
  const isFocused = useIsFocused();
  const isPreviousStep = useDraft(
    ({ step }) => WIZARD_STEPS[WIZARD_STEPS.indexOf(step) - 1] === routeName,
  );
  const [isMounted, setIsMounted] = useState(false);
  if (!isMounted && (isFocused || isPreviousStep)) {
    setIsMounted(true);
  }
  return isMounted ? children : null;
}
