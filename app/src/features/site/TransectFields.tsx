import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/Columns';
import { FieldError } from '../../components/FieldError';
import { QuantityField } from '../forms/QuantityField';
import { FieldAnchor } from '../wizard/FieldAnchor';
import type { SiteEditor } from './useSiteEditor';

const SIDE_FIELDS = ['transectLength', 'transectWidth'] as const;

export function TransectFields({ editor }: { editor: SiteEditor }): ReactNode {
  const { t } = useTranslation();
  const { site, errors, updateSite } = editor;
  return (
    <FieldAnchor fields={SIDE_FIELDS} className="gap-3">
      {errors.transectPosition !== undefined && <FieldError message={errors.transectPosition} />}
      <Columns>
        {SIDE_FIELDS.map((field) => (
          <QuantityField
            key={field}
            quantity="length"
            label={t(`site.transectSides.${field}`)}
            value={site[field]}
            error={errors[field]}
            onChange={(input) => updateSite({ [field]: input })}
          />
        ))}
      </Columns>
    </FieldAnchor>
  );
}
