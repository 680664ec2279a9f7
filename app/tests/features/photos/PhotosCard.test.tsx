import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from '../../../src/components/Button';
import { PhotosCard } from '../../../src/features/photos/PhotosCard';
import { useSubmitDraft } from '../../../src/features/review/useSubmitDraft';
import { renderInWizard } from '../../support/renderInWizard';

function PhotosWithSubmit() {
  const { submitDraft } = useSubmitDraft();
  return (
    <>
      <PhotosCard />
      <Button label="Submit" onPress={submitDraft} />
    </>
  );
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

it('offers Settings when camera permission is denied', async () => {
  const { adapters } = await renderInWizard(<PhotosCard />);
  adapters.imagePicker.queueResult({ kind: 'permissionDenied' });

  await pressButton('Camera');
  await pressButton('Open Settings');

  expect(adapters.system.settingsOpenCount).toBe(1);
});

it('says that an unreadable file was left out', async () => {
  const { adapters } = await renderInWizard(<PhotosCard />);
  adapters.imagePicker.queueResult({ kind: 'picked', uris: ['notes.txt'] });
  adapters.imageDecoder.unreadableUris.add('notes.txt');

  await pressButton('Library');

  expect(await screen.findByText(/could not be opened as a photo/)).toBeOnTheScreen();
});

it('removes a photo from the draft after a confirmation', async () => {
  const { adapters, getDraft } = await renderInWizard(<PhotosCard />);
  adapters.imagePicker.queueResult({ kind: 'picked', uris: ['haul.jpg'] });
  await pressButton('Library');

  await pressButton('Photo 1 of 1');
  await pressButton('Remove photo');
  await pressButton('Remove');

  expect(getDraft().photoIds).toEqual([]);
});

it('queues the photos that were being resized when Submit was tapped', async () => {
  const { adapters, getRecord } = await renderInWizard(<PhotosWithSubmit />, { isOnline: false });
  let finishDecoding;
  const pendingSize = new Promise((resolve) => (finishDecoding = resolve));
  adapters.imageDecoder.imageSizes.set('first.jpg', pendingSize);
  adapters.imagePicker.queueResult({ kind: 'picked', uris: ['first.jpg', 'second.jpg'] });
  await pressButton('Library');
  await screen.findByText('Preparing 2 photos…');

  await pressButton('Submit');
  await act(async () => finishDecoding({ width: 4032, height: 3024 }));

  await waitFor(() => expect(getRecord().survey.photoIds).toHaveLength(2));
});

it('queues the photos that the picker was still exporting when Submit was tapped', async () => {
  const { adapters, getRecord } = await renderInWizard(<PhotosWithSubmit />, { isOnline: false });
  let finishPick;
  adapters.imagePicker.queueResult(new Promise((resolve) => (finishPick = resolve)));
  await pressButton('Library');

  await pressButton('Submit');
  await act(async () => finishPick({ kind: 'picked', uris: ['haul.jpg'] }));

  await waitFor(() => expect(getRecord().survey.photoIds).toHaveLength(1));
});
