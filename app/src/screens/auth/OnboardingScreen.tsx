import { useState, type ReactNode } from 'react';
import { NameStep } from '../../features/auth/NameStep';
import { PasskeyOfferStep } from '../../features/auth/PasskeyOfferStep';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';

/** Shown while the profile has no display name, so saving the name is its last action. */
export function OnboardingScreen(): ReactNode {
  const { session } = useServices();
  const canUsePasskeys = useAdapters().passkeys.isAvailable();
  const [enteredName, setEnteredName] = useState<string | null>(null);

  function finishOnboarding(displayName: string): void {
    // After a rejected write the name is still applied in memory and sent to the server.
    session.updateProfile({ displayName }).catch(() => undefined);
  }

  if (enteredName === null) {
    return <NameStep onSubmit={canUsePasskeys ? setEnteredName : finishOnboarding} />;
  }
  return <PasskeyOfferStep onFinish={() => finishOnboarding(enteredName)} />;
}
