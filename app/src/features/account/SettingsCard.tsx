import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { unitsValues } from '../../generated/apiSchema';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { LANGUAGES, type Language } from '../../models/locale';
import { settingsSchema, type LanguageSetting } from '../../models/settings';
import type { PickerOption } from '../../types/adapters/views';
import { ErrorNotice } from '../errors/ErrorNotice';
import { SettingRow } from './SettingRow';

// Not translated, so that each name is readable whichever language is active.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  id: 'Bahasa Indonesia',
};

export function SettingsCard(): ReactNode {
  const { t } = useTranslation();
  const { session, settings } = useServices();
  const { units } = useLocale();
  const { appearance, language } = useSettings();
  const [writeError, setWriteError] = useState<Error | null>(null);

  const unitsOptions = unitsValues.map((value) => ({
    value,
    label: t(`account.units.options.${value}`),
  }));
  const languageOptions: PickerOption<LanguageSetting>[] = [
    { value: 'system', label: t('account.language.system') },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  const appearanceOptions = settingsSchema.shape.appearance.options.map((value) => ({
    value,
    label: t(`account.appearance.options.${value}`),
  }));

  function trackWrite(write: Promise<void>): void {
    write.then(() => setWriteError(null), setWriteError);
  }

  return (
    <>
      <ErrorNotice error={writeError} />
      <Card isFlush>
        <SettingRow
          icon={Ruler}
          title={t('account.units.title')}
          options={unitsOptions}
          value={units}
          onSelect={(value) => trackWrite(session.updateProfile({ units: value }))}
        />
        <Divider />
        <SettingRow
          icon={Languages}
          title={t('account.language.title')}
          options={languageOptions}
          value={language}
          onSelect={(value) => trackWrite(settings.updateSettings({ language: value }))}
        />
        <Divider />
        <SettingRow
          icon={SunMoon}
          title={t('account.appearance.title')}
          options={appearanceOptions}
          value={appearance}
          onSelect={(value) => trackWrite(settings.updateSettings({ appearance: value }))}
        />
      </Card>
    </>
  );
}
