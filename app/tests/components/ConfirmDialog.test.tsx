import { fireEvent, screen } from '@testing-library/react-native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ConfirmDialog } from '../../src/components/ConfirmDialog';
import { renderWithProviders } from '../support/renderWithProviders';

async function pressBackdrop({ isConfirming }: { isConfirming: boolean }) {
  const onCancel = jest.fn();
  await renderWithProviders(
    <ConfirmDialog
      icon={Trash2}
      title="Delete?"
      message="This is final."
      confirmLabel="Delete"
      isConfirming={isConfirming}
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );
  fireEvent.press(screen.getByLabelText('Close'));
  return { onCancel };
}

it('cancels when the backdrop is pressed', async () => {
  const { onCancel } = await pressBackdrop({ isConfirming: false });

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('ignores the backdrop while the confirmed action runs', async () => {
  const { onCancel } = await pressBackdrop({ isConfirming: true });

  expect(onCancel).not.toHaveBeenCalled();
});
