import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/Columns';
import { SelectField } from '../../components/SelectField';
import { environmentValues } from '../../generated/apiSchema';
import { FieldAnchor } from '../wizard/FieldAnchor';
import { SiteNameField } from './SiteNameField';
import { SitePositionLines } from './SitePositionLines';
import { useCountryOptions } from './useCountryOptions';
import type { SiteEditor } from './useSiteEditor';

/** The fields that every geometry type has. */
export function SiteDetailFields({ editor }: { editor: SiteEditor }): ReactNode {
  const { t } = useTranslation();
  const countryOptions = useCountryOptions();
  const environmentOptions = environmentValues.map((value) => ({
    value,
    label: t(`site.environments.${value}`),
  }));
  const { site, errors, updateSite } = editor;

  return (
    <>
      <SiteNameField editor={editor} />
      <FieldAnchor fields={['country', 'environment']}>
        <Columns>
          <SelectField
            label={t('site.country')}
            options={countryOptions}
            value={site.country}
            error={errors.country}
            onChange={(country) => updateSite({ country, isCountryPicked: true })}
          />
          <SelectField
            label={t('site.environment')}
            options={environmentOptions}
            value={site.environment}
            error={errors.environment}
            onChange={(environment) => updateSite({ environment })}
          />
        </Columns>
      </FieldAnchor>
      <SitePositionLines site={site} />
    </>
  );
}
