import { useLocale } from '../../hooks/useLocale';
import { omitIncompleteFields } from '../../models/site/siteErrors';
import type { SiteDraft } from '../../models/site/siteDraft';
import { validateSite } from '../../models/site/validateSite';
import { useAreErrorsVisible } from '../wizard/useDraft';
import { useSiteErrorMessages, type SiteErrorMessages } from './useSiteErrorMessages';

/** Invalid input shows at once; an unfinished field only once the user has left the step. */
export function useVisibleSiteErrors(site: SiteDraft): SiteErrorMessages {
  const { decimalSeparator } = useLocale();
  const areAllErrorsVisible = useAreErrorsVisible('site');
  const getSiteErrorMessages = useSiteErrorMessages();
  const result = validateSite(site, decimalSeparator);
  if (result.ok) {
    return {};
  }
  return getSiteErrorMessages(
    areAllErrorsVisible ? result.error : omitIncompleteFields(result.error),
  );
}
