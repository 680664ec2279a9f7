import { act, fireEvent, screen } from '@testing-library/react-native';
import { QuantityField } from '../../../src/features/forms/QuantityField';
import { renderWithProviders } from '../../support/renderWithProviders';

async function renderMetricValueInImperial() {
  const onChange = jest.fn();
  const { services } = await renderWithProviders(
    <QuantityField
      label="Depth"
      quantity="length"
      value={{ text: '10', units: 'metric' }}
      onChange={onChange}
    />,
    { isOnline: false },
  );
  await act(() => services.session.updateProfile({ units: 'imperial' }));
  return onChange;
}

it("shows a value in the user's units", async () => {
  await renderMetricValueInImperial();

  expect(screen.getByLabelText('Depth')).toHaveDisplayValue('32.81');
  expect(screen.getByText('ft', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('does not write a converted value back', async () => {
  const onChange = await renderMetricValueInImperial();

  fireEvent(screen.getByLabelText('Depth'), 'blur');

  expect(onChange).not.toHaveBeenCalled();
});

it('reports typed text unchanged, with the units shown', async () => {
  const onChange = await renderMetricValueInImperial();

  fireEvent.changeText(screen.getByLabelText('Depth'), '33,');

  expect(onChange).toHaveBeenCalledWith({ text: '33,', units: 'imperial' });
});
