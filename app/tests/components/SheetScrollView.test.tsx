import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { SheetScrollView } from '../../src/components/SheetScrollView';
import { TextField } from '../../src/components/TextField';
import { renderWithProviders } from '../support/renderWithProviders';

const INPUT_TOP = 100;
const INPUT_HEIGHT = 48;

function resizeViewport(height: number) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(async () => {
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  jest
    .mocked(TextInput.prototype.measureLayout)
    .mockImplementation((_content, onSuccess) => onSuccess(0, INPUT_TOP, 300, INPUT_HEIGHT));
  await renderWithProviders(
    <SheetScrollView isFlush>
      <TextField label="Name" />
    </SheetScrollView>,
  );
  fireEvent(screen.getByLabelText('Name'), 'focus');
});

it('scrolls to the focused input when the viewport shrinks over it', () => {
  resizeViewport(120);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 60, animated: false });
});

it('does not scroll while the focused input fits', () => {
  resizeViewport(400);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

it('does not scroll after the input loses focus', () => {
  fireEvent(screen.getByLabelText('Name'), 'blur');

  resizeViewport(120);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
