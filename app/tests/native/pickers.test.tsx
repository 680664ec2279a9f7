import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { UIManager } from 'react-native';
import { AndroidDateTimePicker } from '../../src/native/pickers/AndroidDateTimePicker';
import { AndroidOptionPicker } from '../../src/native/pickers/AndroidOptionPicker';
import { IosDateTimePicker } from '../../src/native/pickers/IosDateTimePicker';
import { IosOptionPicker } from '../../src/native/pickers/IosOptionPicker';
import { renderWithProviders } from '../support/renderWithProviders';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onSelect = jest.fn();
const onDismiss = jest.fn();
const DATE_PROPS = {
  mode: 'date',
  title: 'Date',
  value: new Date(2026, 0, 10),
  onSelect,
  onDismiss,
} as const;
const OPTION_PROPS = {
  title: 'Environment',
  options: [
    { value: 'reef', label: 'Reef' },
    { value: 'sand', label: 'Sand' },
  ],
  value: null,
  onSelect,
  onDismiss,
};

function pressDone() {
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidDateTimePicker', () => {
  it('opens the dialog once across renders', () => {
    render(<AndroidDateTimePicker {...DATE_PROPS} />);

    screen.rerender(<AndroidDateTimePicker {...DATE_PROPS} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('passes the selected date to the latest onSelect', () => {
    render(<AndroidDateTimePicker {...DATE_PROPS} onSelect={jest.fn()} />);
    screen.rerender(<AndroidDateTimePicker {...DATE_PROPS} />);

    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, new Date(2026, 0, 9));

    expect(onSelect).toHaveBeenCalledWith(new Date(2026, 0, 9));
  });

  it('closes the dialog on unmount', () => {
    render(<AndroidDateTimePicker {...DATE_PROPS} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('AndroidOptionPicker', () => {
  // Picker.focus reads this configuration, which the Jest preset lacks.
  beforeEach(() => jest.spyOn(UIManager, 'getViewManagerConfig').mockReturnValue({ Commands: {} }));

  it('selects the tapped option', async () => {
    await renderWithProviders(<AndroidOptionPicker {...OPTION_PROPS} />);

    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'sand', 1);

    expect(onSelect).toHaveBeenCalledWith('sand');
  });

  it('is dismissed when the dialog closes', async () => {
    await renderWithProviders(<AndroidOptionPicker {...OPTION_PROPS} />);

    fireEvent(screen.UNSAFE_getByType(Picker), 'blur');

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});

describe('IosDateTimePicker', () => {
  it('selects only the date that is shown when Done is pressed', async () => {
    await renderWithProviders(<IosDateTimePicker {...DATE_PROPS} />);

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2026, 0, 8));
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2026, 0, 9));
    pressDone();

    expect(onSelect.mock.calls).toEqual([[new Date(2026, 0, 9)]]);
  });
});

describe('IosOptionPicker', () => {
  it('selects the option that is shown when Done is pressed', async () => {
    await renderWithProviders(<IosOptionPicker {...OPTION_PROPS} />);

    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'sand', 1);
    pressDone();

    expect(onSelect.mock.calls).toEqual([['sand']]);
  });

  it('selects the first option when the wheel of an empty field is not turned', async () => {
    await renderWithProviders(<IosOptionPicker {...OPTION_PROPS} />);

    pressDone();

    expect(onSelect).toHaveBeenCalledWith('reef');
  });
});
