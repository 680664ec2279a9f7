import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { Draft } from '../../../src/models/draft/draft';
import {
  doublePressControl,
  pressControl,
  renderWizardRoutes,
} from '../../support/renderWizardRoutes';
import {
  buildDraft,
  buildDraftRecord,
  buildFailedRecord,
  buildSubmittedRecord,
} from '../../support/surveyFactories';

/** Dispatches the action of Android's back button. */
const navigateBack = () => act(async () => router.back());

async function resumeDraft(overrides: Partial<Draft>) {
  const wizard = await renderWizardRoutes(buildDraftRecord({ draft: buildDraft(overrides) }));
  await pressControl('Edit survey');
  return wizard;
}

it('goes back one step at a time after resuming at step 4, then closes', async () => {
  await resumeDraft({ step: 'wildlife' });

  for (const stepNumber of [4, 3, 2, 1]) {
    expect(screen.getByText(`Step ${stepNumber} of 5 · Draft saved`)).toBeOnTheScreen();
    await navigateBack();
  }

  expect(screen.getByText('Edit survey')).toBeOnTheScreen();
});

it.each(['Edit survey', 'Repeat survey'])(
  'opens one wizard on a double tap of %s',
  async (label) => {
    await renderWizardRoutes(buildFailedRecord());
    await doublePressControl(label);

    await pressControl('Close survey');

    expect(screen.queryByLabelText('Close survey')).toBeNull();
  },
);

it.each(['Edit survey', 'Repeat survey'])(
  'opens one wizard when %s is tapped again during the transition',
  async (label) => {
    await renderWizardRoutes(buildFailedRecord());
    const { onPress } = screen.UNSAFE_getByProps({ label }).props;
    await pressControl(label);
    await act(async () => onPress());

    await pressControl('Close survey');

    expect(screen.queryByLabelText('Close survey')).toBeNull();
  },
);

it('does not load the map when resuming at step 4', async () => {
  const { adapters } = await resumeDraft({ step: 'wildlife' });

  expect(adapters.htmlView.isMounted()).toBe(false);
});

it('keeps the draft and its step when it is closed', async () => {
  const { getRecord } = await resumeDraft({ step: 'debris' });
  await pressControl('Next');

  await pressControl('Close survey');

  expect(screen.getByText('Edit survey')).toBeOnTheScreen();
  expect(getRecord()).toMatchObject({ status: 'draft', draft: { step: 'wildlife' } });
});

it('marks an empty field once its step has been passed', async () => {
  await resumeDraft({ step: 'dive', dive: { ...buildDraft().dive, durationText: '' } });

  await pressControl('Next');
  await pressControl('Back');

  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
});

it('reopens a Failed survey as a Draft', async () => {
  const { getRecord } = await renderWizardRoutes(buildFailedRecord());

  await pressControl('Edit survey');

  expect(screen.getByText('Salt Pier, Bonaire')).toBeOnTheScreen();
  expect(getRecord()?.status).toBe('draft');
});

it('starts an unsaved draft at the site of an earlier survey', async () => {
  await renderWizardRoutes(buildSubmittedRecord());

  await pressControl('Repeat survey');

  expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Salt Pier')).toBeOnTheScreen();
});

it('keeps 41 lb and 33 ft when the draft is reopened and saved five times', async () => {
  const { services } = await resumeDraft({ step: 'dive' });
  await act(() => services.session.updateProfile({ units: 'imperial' }));
  fireEvent.changeText(screen.getByLabelText('Deepest'), '33');
  await pressControl('Next');
  await pressControl(/Edit weight/);
  fireEvent.changeText(screen.getByDisplayValue('5.51'), '41');
  await pressControl('Done');

  for (let reopenCount = 0; reopenCount < 5; reopenCount++) {
    await pressControl('Close survey');
    await pressControl('Edit survey');
    await pressControl('One more: Drink can');
  }

  expect(screen.getByText('41 lb · Edit weight')).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByLabelText('Deepest')).toHaveDisplayValue('33');
});
