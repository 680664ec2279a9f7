import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useLocale } from '../../hooks/useLocale';
import { createCoordinateInputs } from '../../models/site/coordinateInputs';
import { QuantityField } from '../forms/QuantityField';
import { FieldAnchor } from '../wizard/FieldAnchor';
import { CoordinateField } from './CoordinateField';
import type { SiteEditor } from './useSiteEditor';

export function ManualFields({ editor }: { editor: SiteEditor }): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const { site, errors, updateSite } = editor;
  const { device } = editor.location;

  return (
    <>
      <FieldAnchor fields={['manualLatitude', 'manualLongitude']} className="gap-3 pt-1">
        <CoordinateField
          axis="latitude"
          value={site.manualLatitude}
          error={errors.manualLatitude}
          onChange={(manualLatitude) => updateSite({ manualLatitude })}
          onPairChange={updateSite}
        />
        <CoordinateField
          axis="longitude"
          value={site.manualLongitude}
          hint={t('site.coordinates.hint')}
          error={errors.manualLongitude}
          onChange={(manualLongitude) => updateSite({ manualLongitude })}
          onPairChange={updateSite}
        />
        {device && (
          <Button
            variant="tonal"
            size="small"
            icon={LocateFixed}
            label={t('site.coordinates.useDevicePosition')}
            onPress={() => updateSite(createCoordinateInputs(device.position, decimalSeparator))}
          />
        )}
      </FieldAnchor>
      <FieldAnchor fields={['manualArea']}>
        <QuantityField
          quantity="area"
          label={t('site.manualArea')}
          value={site.manualArea}
          error={errors.manualArea}
          onChange={(manualArea) => updateSite({ manualArea })}
        />
      </FieldAnchor>
    </>
  );
}
