import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import type { WizardStep } from '../../../src/models/draft/draft';
import { pressControl, renderWizardRoutes } from '../../support/renderWizardRoutes';
import { buildDraft, buildDraftRecord } from '../../support/surveyFactories';

// Jest has no keyboard, so these tests check the props that the native views act on.

async function openStep(step: WizardStep) {
  await renderWizardRoutes(buildDraftRecord({ draft: buildDraft({ step }) }));
  await pressControl('Edit survey');
}

/** Returns the props of each ScrollView that encloses text, outermost first. */
function listScrollViewProps(text: string | RegExp) {
  return screen
    .UNSAFE_getAllByType(ScrollView)
    .filter((scrollView) => within(scrollView).queryByText(text, { includeHiddenElements: true }))
    .map(({ props }) => props);
}

it('scrolls the note 64 pt clear of the footer above the keyboard', async () => {
  await openStep('dive');

  fireEvent(screen.getByText('Next'), 'layout', { nativeEvent: { layout: { height: 80 } } });

  expect(listScrollViewProps('Note (optional)').map((props) => props.bottomOffset)).toEqual([144]);
});

it('passes the first tap to a debris search result', async () => {
  await openStep('debris');

  fireEvent.changeText(screen.getByLabelText('Search items'), 'diaper');

  expect(listScrollViewProps('Nappy').map((props) => props.keyboardShouldPersistTaps)).toEqual([
    'handled',
  ]);
});

describe('the last species result', () => {
  beforeEach(async () => {
    await openStep('wildlife');
    await pressControl('Add an animal');
    jest.useFakeTimers();
    fireEvent.changeText(screen.getByLabelText('Species'), 'turtle');
    await act(() => jest.runOnlyPendingTimersAsync());
    jest.useRealTimers();
  });

  it('is inside a view that the keyboard shrinks', () => {
    const keyboardAvoidingView = screen.UNSAFE_getByProps({ behavior: 'padding' });

    expect(within(keyboardAvoidingView).getByText(/turtle.* as typed/)).toBeOnTheScreen();
  });

  // A touch in a Modal is also offered to the ScrollView of the step behind it.
  it('receives the first tap through both enclosing scroll views', () => {
    expect(
      listScrollViewProps(/turtle.* as typed/).map((props) => props.keyboardShouldPersistTaps),
    ).toEqual(['handled', 'handled']);
  });
});
