import { LocaleContext, type LocaleContextValue } from '../providers/LocaleContext';
import { useRequiredContext } from './useRequiredContext';

/** The user's locale and units, with the formatters that follow them. */
export function useLocale(): LocaleContextValue {
  return useRequiredContext(LocaleContext);
}
