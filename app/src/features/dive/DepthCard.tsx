import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { QuantityField } from '../forms/QuantityField';
import { FieldAnchor } from '../wizard/FieldAnchor';
import { useDiveForm } from './useDiveForm';

export function DepthCard(): ReactNode {
  const { t } = useTranslation();
  const { dive, errors, updateDive, getFieldError } = useDiveForm();
  const [isMaxDepthFocused, setIsMaxDepthFocused] = useState(false);
  // Typing "14" passes through 1, which is briefly less than the minimum depth.
  const isOrderErrorDeferred = isMaxDepthFocused && errors.minDepth?.code === 'depthOrder';

  return (
    <Card>
      <Columns>
        <FieldAnchor fields={['minDepth']}>
          <QuantityField
            label={t('dive.fields.minDepth')}
            quantity="length"
            value={dive.minDepth}
            error={isOrderErrorDeferred ? undefined : getFieldError('minDepth')}
            onChange={(minDepth) => updateDive({ minDepth })}
          />
        </FieldAnchor>
        <FieldAnchor fields={['maxDepth']}>
          <QuantityField
            label={t('dive.fields.maxDepth')}
            quantity="length"
            value={dive.maxDepth}
            error={getFieldError('maxDepth')}
            onChange={(maxDepth) => updateDive({ maxDepth })}
            onFocus={() => setIsMaxDepthFocused(true)}
            onBlur={() => setIsMaxDepthFocused(false)}
          />
        </FieldAnchor>
      </Columns>
    </Card>
  );
}
