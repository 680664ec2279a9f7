import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocale } from '../../hooks/useLocale';
import { parseWeight } from '../../models/draft/validateDebris';
import { QuantityField } from '../forms/QuantityField';
import { useNumberErrorMessage } from '../forms/useNumberErrorMessage';
import { useDraft } from '../wizard/useDraft';
import { useUpdateDebris } from './useUpdateDebris';

const WEIGHT_METHODS = ['measured', 'estimated'] as const;

export function WeightSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const getNumberErrorMessage = useNumberErrorMessage();
  const { totalWeight, weightEstimated } = useDraft(({ debris }) => debris);
  const updateDebris = useUpdateDebris();
  const weight = parseWeight(totalWeight, decimalSeparator);

  return (
    <BottomSheet
      title={t('debris.weight.title')}
      footer={<Button label={t('common.done')} isDisabled={!weight.ok} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <QuantityField
        label={t('debris.weight.title')}
        isLabelHidden
        hint={t('debris.weight.hint')}
        icon={Weight}
        autoFocus
        quantity="weight"
        value={totalWeight}
        error={weight.ok ? undefined : getNumberErrorMessage(weight.error)}
        onChange={(input) => updateDebris((debris) => ({ ...debris, totalWeight: input }))}
      />
      <SegmentedControl
        label={t('debris.weight.method')}
        options={WEIGHT_METHODS.map((value) => ({
          value,
          label: t(`debris.weight.methods.${value}`),
        }))}
        value={weightEstimated ? 'estimated' : 'measured'}
        onChange={(method) =>
          updateDebris((debris) => ({ ...debris, weightEstimated: method === 'estimated' }))
        }
      />
    </BottomSheet>
  );
}
