import type { Position, SurveyRequest } from '../../types/api';
import { calculateDistanceM } from '../geometry/position';
import type { SiteDraft, SiteFields } from './siteDraft';

/** A site that is moved further than this from the past site it was filled from is a new site. */
const MAX_SAME_SITE_DISTANCE_M = 500;

type DatedSite = SiteFields & Pick<SurveyRequest, 'date' | 'startTime'>;

export interface PastSite {
  /** The site's newest survey. */
  survey: DatedSite;
  surveyCount: number;
  distanceM: number | null;
}

function compareNewestFirst(first: DatedSite, second: DatedSite): number {
  const firstStart = first.date + first.startTime;
  const secondStart = second.date + second.startTime;
  if (firstStart === secondStart) {
    return 0;
  }
  return firstStart < secondStart ? 1 : -1;
}

/** Returns one entry per siteId: nearest to origin first or, without an origin, newest first. */
export function listPastSites(surveys: readonly DatedSite[], origin: Position | null): PastSite[] {
  const sitesById = new Map<string, PastSite>();
  for (const survey of [...surveys].sort(compareNewestFirst)) {
    const pastSite = sitesById.get(survey.siteId);
    if (pastSite) {
      pastSite.surveyCount += 1;
    } else {
      const distanceM = origin && calculateDistanceM(origin, survey.position);
      sitesById.set(survey.siteId, { survey, surveyCount: 1, distanceM });
    }
  }
  return [...sitesById.values()].sort(
    (first, second) => (first.distanceM ?? 0) - (second.distanceM ?? 0),
  );
}

export function isAtPastSite({ pastSite }: SiteDraft, position: Position): boolean {
  return (
    pastSite !== null && calculateDistanceM(pastSite.position, position) <= MAX_SAME_SITE_DISTANCE_M
  );
}

/** Returns pastSite's siteId while position is near it, whatever the name; otherwise the new id. */
export function resolveSiteId(site: SiteDraft, position: Position): string {
  return site.pastSite && isAtPastSite(site, position) ? site.pastSite.siteId : site.siteId;
}
