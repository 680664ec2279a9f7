import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { FieldAnchor } from '../wizard/FieldAnchor';
import { PastSitesSheet } from './PastSitesSheet';
import type { SiteEditor } from './useSiteEditor';

/** The site's name, and the button that fills the whole step from a past site. */
export function SiteNameField({ editor }: { editor: SiteEditor }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { site, errors, updateSite, pastSites, selectPastSite } = editor;
  const hasPastSites = pastSites.length > 0;
  const buttonProps = {
    label: t('site.pastSites.title'),
    onPress: (): void => {
      Keyboard.dismiss();
      setIsSheetOpen(true);
    },
  };

  return (
    <FieldAnchor fields={['name']} className="gap-2">
      <TextField
        label={t('site.name')}
        value={site.name}
        error={errors.name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(name) => updateSite({ name })}
        trailing={hasPastSites && !isCompact && <TextButton {...buttonProps} className="mr-1.5" />}
      />
      {hasPastSites && isCompact && (
        <Button {...buttonProps} variant="tonal" size="small" icon={History} />
      )}
      {isSheetOpen && (
        <PastSitesSheet
          pastSites={pastSites}
          onSelect={(pastSite) => {
            setIsSheetOpen(false);
            selectPastSite(pastSite);
          }}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </FieldAnchor>
  );
}
