import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DraftProvider } from '../../features/wizard/DraftProvider';
import { LazyStep } from '../../features/wizard/LazyStep';
import { useInitialDraft } from '../../features/wizard/useInitialDraft';
import { useSurveyStorageState } from '../../hooks/useSurveyStorageState';
import { useTheme } from '../../hooks/useTheme';
import { WIZARD_STEPS } from '../../models/draft/draft';

type WizardParams = { draftId: string; sourceSurveyId?: string };

function WizardStack({ draftId, sourceSurveyId }: WizardParams): ReactNode {
  const { colors } = useTheme();
  const initialDraft = useInitialDraft(draftId, sourceSurveyId);
  if (!initialDraft) {
    return <Redirect href="/" />;
  }
  return (
    <DraftProvider initialDraft={initialDraft}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
        screenLayout={({ route, children }) => (
          <LazyStep routeName={route.name}>{children}</LazyStep>
        )}
      >
        {WIZARD_STEPS.map((step) => (
          <Stack.Screen key={step} name={step} />
        ))}
        <Stack.Screen name="confirmation" options={{ animation: 'fade' }} />
      </Stack>
    </DraftProvider>
  );
}

export function WizardLayout(): ReactNode {
  const { draftId, sourceSurveyId } = useLocalSearchParams<WizardParams>();
  const { isLoading } = useSurveyStorageState();
  // Until the stored drafts are read, an existing draftId would be taken for a new one.
  return isLoading ? null : (
    <WizardStack key={draftId} draftId={draftId} sourceSurveyId={sourceSurveyId} />
  );
}
