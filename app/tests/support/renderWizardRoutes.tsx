import { act, fireEvent, screen } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Button } from '../../src/components/Button';
import { useWizardLauncher } from '../../src/features/wizard/useWizardLauncher';
import type { SurveyRecord } from '../../src/models/survey/surveyRecord';
import { AppProviders } from '../../src/providers/AppProviders';
import { ConfirmationScreen } from '../../src/screens/wizard/ConfirmationScreen';
import { DebrisStepScreen } from '../../src/screens/wizard/DebrisStepScreen';
import { DiveStepScreen } from '../../src/screens/wizard/DiveStepScreen';
import { ReviewStepScreen } from '../../src/screens/wizard/ReviewStepScreen';
import { SiteStepScreen } from '../../src/screens/wizard/SiteStepScreen';
import { WildlifeStepScreen } from '../../src/screens/wizard/WildlifeStepScreen';
import { WizardLayout } from '../../src/screens/wizard/WizardLayout';
// Imported for its Testing Library configuration.
import './renderWithProviders';
import { startTestServices } from './testServices';

/** Presses a control by its text or accessibility label. */
export async function pressControl(name: string | RegExp) {
  const control = screen.queryByLabelText(name) ?? screen.getByText(name);
  await act(async () => void fireEvent.press(control));
}

/** Presses a control twice, with no render between the presses. */
export async function doublePressControl(text: string) {
  const control = screen.getByText(text);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** Renders the wizard's routes, offline, behind a start screen with launch buttons for record. */
export async function renderWizardRoutes(record: SurveyRecord) {
  const testServices = await startTestServices({ records: [record], isOnline: false });
  const { adapters, services } = testServices;

  function RootLayout() {
    return (
      <AppProviders adapters={adapters} services={services}>
        <Stack screenOptions={{ headerShown: false }} />
      </AppProviders>
    );
  }

  function StartScreen() {
    const { editSurvey, repeatSurvey } = useWizardLauncher();
    return (
      <>
        <Button label="Edit survey" onPress={() => editSurvey(record.id)} />
        <Button label="Repeat survey" onPress={() => repeatSurvey(record.id)} />
      </>
    );
  }

  renderRouter({
    _layout: RootLayout,
    index: StartScreen,
    'surveys/wizard/[draftId]/_layout': WizardLayout,
    'surveys/wizard/[draftId]/site': SiteStepScreen,
    'surveys/wizard/[draftId]/dive': DiveStepScreen,
    'surveys/wizard/[draftId]/debris': DebrisStepScreen,
    'surveys/wizard/[draftId]/wildlife': WildlifeStepScreen,
    'surveys/wizard/[draftId]/review': ReviewStepScreen,
    'surveys/wizard/[draftId]/confirmation': ConfirmationScreen,
  });
  // renderRouter installs fake timers, which would stall the services and the stand-in server.
  jest.useRealTimers();
  return { ...testServices, getRecord: () => services.surveys.getRecord(record.id) };
}
