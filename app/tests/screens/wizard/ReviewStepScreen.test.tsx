import { act, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../src/features/review/SubmitButton';
import type { Draft } from '../../../src/models/draft/draft';
import {
  doublePressControl,
  pressControl,
  renderWizardRoutes,
} from '../../support/renderWizardRoutes';
import { buildDraft, buildDraftRecord } from '../../support/surveyFactories';

async function openReview(overrides: Partial<Draft> = {}, elapsedMs = DOUBLE_TAP_TIMEOUT_MS) {
  const wizard = await renderWizardRoutes(buildDraftRecord({ draft: buildDraft(overrides) }));
  jest.useFakeTimers();
  await pressControl('Edit survey');
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
  jest.useRealTimers();
  return wizard;
}

const waitForConfirmation = () => screen.findByText('Thank you!');
const waitForEnabledSubmit = () => screen.findByRole('button', { name: 'Submit', disabled: false });

function openReviewWithWeight(text: string) {
  return openReview({ debris: { ...buildDraft().debris, totalWeight: { text, units: 'metric' } } });
}

it('summarises each step', async () => {
  await openReview();

  expect(screen.getByText('Reef · 200 m²')).toBeOnTheScreen();
  expect(screen.getByText('45 min · 5–12 m · 2 participants')).toBeOnTheScreen();
  expect(screen.getByText('12 items · 2.5 kg')).toBeOnTheScreen();
  expect(screen.getByText('No animals reported')).toBeOnTheScreen();
});

it('opens the weight field from its error', async () => {
  await openReviewWithWeight('1,250');

  await pressControl('Total weight: Did you mean 1250 or 1.25? Type it that way.');

  expect(await screen.findByDisplayValue('1,250')).toBeOnTheScreen();
});

it('blocks Submit on an error', async () => {
  const { getRecord, adapters } = await openReviewWithWeight('1,250');

  await pressControl('Submit');

  expect(getRecord()?.status).toBe('draft');
  expect(adapters.haptics.playedKinds).toEqual(['error']);
});

it('submits despite a warning', async () => {
  const { getRecord } = await openReviewWithWeight('2500');
  expect(
    screen.getByText('That is heavy for this many items. Check the weight.'),
  ).toBeOnTheScreen();

  await pressControl('Submit');
  await waitForConfirmation();

  expect(getRecord()?.status).toBe('queued');
});

it('confirms a Submit with the item total', async () => {
  await openReview();

  await pressControl('Submit');
  await waitForConfirmation();

  expect(screen.getByText('12 items out of the ocean')).toBeOnTheScreen();
});

it('plays the success haptic on Submit', async () => {
  const { adapters } = await openReview();

  await pressControl('Submit');
  await waitForConfirmation();

  expect(adapters.haptics.playedKinds).toEqual(['success']);
});

it('queues one revision on a double tap', async () => {
  const { getRecord } = await openReview();

  await doublePressControl('Submit');
  await waitForConfirmation();

  expect(getRecord()).toMatchObject({ status: 'queued', survey: { revision: 1 } });
});

it('ignores Submit 200 ms after the review appears', async () => {
  const { services } = await openReview({}, 200);
  const submitSurvey = jest.spyOn(services.surveys, 'submitSurvey');

  await pressControl('Submit');

  expect(submitSurvey).not.toHaveBeenCalled();
});

it('shows a storage error and keeps the form', async () => {
  const { adapters, getRecord } = await openReview();
  adapters.keyValueStore.isFull = true;
  adapters.fileStore.isFull = true;

  await pressControl('Submit');
  await waitForEnabledSubmit();

  expect(screen.getByText(/^Not saved. Free up space/)).toBeOnTheScreen();
  expect(getRecord()?.status).toBe('draft');
});

describe('Submit while a photo is being resized', () => {
  async function submitDuringResize() {
    const wizard = await openReview();
    let finishResize = () => {};
    let failResize = () => {};
    const imageSize = new Promise<{ width: number; height: number }>((resolve, reject) => {
      finishResize = () => resolve({ width: 4032, height: 3024 });
      failResize = () => reject(new Error('Cannot decode the image'));
    });
    const uri = wizard.adapters.fileStore.createTemporaryFile('image');
    wizard.adapters.imageDecoder.imageSizes.set(uri, imageSize);
    wizard.adapters.imagePicker.queueResult({ kind: 'picked', uris: [uri] });
    await pressControl('Library');
    await screen.findByText(/^Preparing/);
    await pressControl('Submit');
    return { ...wizard, finishResize, failResize };
  }

  it('waits for the photo and includes it', async () => {
    const { getRecord, finishResize } = await submitDuringResize();

    finishResize();
    await waitForConfirmation();

    expect(getRecord()).toMatchObject({
      status: 'queued',
      survey: { photoIds: [expect.any(String)] },
    });
  });

  it('stops when the photo cannot be imported', async () => {
    const { getRecord, failResize } = await submitDuringResize();

    failResize();
    await waitForEnabledSubmit();

    expect(getRecord()?.status).toBe('draft');
  });
});
