import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, TextInput } from 'react-native';
import { BottomSheet } from '../../src/components/BottomSheet';
import { TextField } from '../../src/components/TextField';
import { renderWithProviders } from '../support/renderWithProviders';

const field = <TextField autoFocus label="Name" />;

it('passes autoFocus to the input on a screen', async () => {
  await renderWithProviders(field);

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
});

describe('with autoFocus in a sheet', () => {
  beforeEach(async () => {
    jest.mocked(TextInput.prototype.focus).mockClear();
    await renderWithProviders(
      <BottomSheet title="Edit" onDismiss={jest.fn()}>
        {field}
      </BottomSheet>,
    );
  });

  it('does not focus the input while the sheet opens', () => {
    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  });

  it('focuses the input once the sheet is shown', async () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'show');

    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
  });
});
