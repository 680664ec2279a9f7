import { act, fireEvent, screen } from '@testing-library/react-native';
import * as appTextModule from '../../../src/components/AppText';
import { DebrisForm } from '../../../src/features/debris/DebrisForm';
import { DebrisSummary } from '../../../src/features/debris/DebrisSummary';
import { renderInWizard } from '../../support/renderInWizard';
import { buildSubmittedRecord } from '../../support/surveyFactories';

function renderStep() {
  const records = Array.from({ length: 50 }, () => buildSubmittedRecord());
  return renderInWizard(
    <>
      <DebrisForm />
      <DebrisSummary />
    </>,
    { records, isOnline: false },
  );
}

const tapStepper = () => fireEvent.press(screen.getByLabelText('One more: Drink can'));

afterEach(() => jest.restoreAllMocks());

it('re-renders only the tapped row and the totals', async () => {
  const renderText = jest.spyOn(appTextModule, 'AppText');
  await renderStep();
  renderText.mockClear();

  tapStepper();

  const renderedTexts = renderText.mock.calls.map(([{ children }]) => String(children));
  expect(renderedTexts).toEqual([
    'Counted · 13',
    'Metal · 1',
    'Drink can',
    'Metal',
    '1',
    '13 items',
    '2.5\u00a0kg · Edit weight',
  ]);
});

it('writes only the open draft', async () => {
  const { adapters, services, getDraft } = await renderStep();
  const { id } = getDraft();
  adapters.keyValueStore.writtenKeys.length = 0;

  tapStepper();
  await act(() => services.surveys.flushDraft(id));

  expect(adapters.keyValueStore.writtenKeys).toEqual([expect.stringContaining(id)]);
});
