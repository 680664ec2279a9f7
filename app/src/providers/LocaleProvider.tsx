import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useAdapters } from '../hooks/useAdapters';
import { useSession } from '../hooks/useSession';
import { useSettings } from '../hooks/useSettings';
import { createFormatters } from '../lib/formatters';
import { createI18n } from '../lib/i18n';
import { resolveLocale } from '../models/locale';
import { LocaleContext } from './LocaleContext';

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { system, appLifecycle } = useAdapters();
  const units = useSession().profile?.units ?? 'metric';
  const [deviceLocales, setDeviceLocales] = useState(() => system.getLocales());
  const { languageTag, decimalSeparator } = resolveLocale(useSettings().language, deviceLocales);

  // Android changes the language without restarting the app.
  useEffect(
    () => appLifecycle.addListener(() => setDeviceLocales(system.getLocales())),
    [appLifecycle, system],
  );

  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);
  const locale = useMemo(
    () => ({ languageTag, decimalSeparator, ...createFormatters(languageTag, units) }),
    [languageTag, decimalSeparator, units],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}
