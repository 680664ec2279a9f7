import { useSession } from '../../hooks/useSession';

/** The first screen that the root layout's guards allow. Navigating to a guarded one does nothing. */
export function useStartPath(): '/' | '/onboarding' | '/sign-in' {
  const { profile } = useSession();
  if (profile === null) return '/sign-in';
  return profile.displayName === '' ? '/onboarding' : '/';
}
