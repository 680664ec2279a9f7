import { randomUUID } from 'node:crypto';
import { itemTypeIdValues } from '../../app/src/generated/apiSchema';
import type { ItemTypeId, SurveyRequest } from '../../app/src/types/api';
import { buildSurveyRequest } from '../../app/tests/support/surveyFactories';

const DAY_MS = 86_400_000;

type ItemCounts = Partial<Record<ItemTypeId, number>>;

const SITES = {
  'Salt Pier': {
    siteId: randomUUID(),
    position: { lat: 12.0834, lng: -68.2828 },
    geometryType: 'polygon',
    polygon: [
      { lat: 12.083535, lng: -68.282993 },
      { lat: 12.083589, lng: -68.282662 },
      { lat: 12.083283, lng: -68.282598 },
      { lat: 12.083193, lng: -68.282947 },
    ],
  },
  'Town Pier': {
    siteId: randomUUID(),
    environment: 'sand',
    position: { lat: 12.1496, lng: -68.2779 },
  },
  'Angel City': { siteId: randomUUID(), position: { lat: 12.103, lng: -68.2885 } },
  'Hilma Hooker': {
    siteId: randomUUID(),
    environment: 'wreck',
    position: { lat: 12.104, lng: -68.29 },
  },
  'Playa Piskadó': {
    siteId: randomUUID(),
    country: 'CW',
    position: { lat: 12.3699, lng: -69.1545 },
  },
} satisfies Record<string, Partial<SurveyRequest>>;

/** Empty itemCounts give a debris-free survey. */
function buildSample(
  siteName: keyof typeof SITES,
  ageDays: number,
  itemCounts: ItemCounts,
  overrides: Partial<SurveyRequest> = {},
) {
  const debrisCounts = itemTypeIdValues
    .map((itemTypeId) => ({ itemTypeId, count: itemCounts[itemTypeId] ?? 0, otherLabel: null }))
    .filter(({ count }) => count > 0);
  return buildSurveyRequest({
    ...SITES[siteName],
    siteName,
    date: new Date(Date.now() - ageDays * DAY_MS).toISOString().slice(0, 10),
    debrisCounts,
    debrisFree: debrisCounts.length === 0,
    totalWeightKg: debrisCounts.length === 0 ? null : 6.4,
    ...overrides,
  });
}

function createPhotoIds(photoCount: number) {
  return Array.from({ length: photoCount }, () => randomUUID());
}

/** Newest first. */
export function buildSampleSurveys() {
  const turtle = {
    id: randomUUID(),
    taxonId: 8469,
    speciesName: 'Green turtle',
    status: 'entangled',
    outcome: 'unharmed',
    count: 1,
    entanglingItemTypeId: 'fishing_line',
  } as const;
  return {
    townPier: buildSample(
      'Town Pier',
      1,
      { plastic_cup: 96, glass_bottle: 61, drink_can: 53, tyre: 4 },
      { totalWeightKg: 48, photoIds: createPhotoIds(5) },
    ),
    angelCity: buildSample('Angel City', 3, {}),
    hilmaHooker: buildSample('Hilma Hooker', 6, {
      fishing_line: 22,
      hook_sinker: 7,
      dive_weight: 2,
    }),
    saltPier: buildSample(
      'Salt Pier',
      12,
      {
        fishing_line: 37,
        plastic_bottle_small: 12,
        food_wrapper: 5,
        drink_can: 3,
        glass_bottle: 1,
      },
      {
        wildlifeRecords: [turtle],
        photoIds: createPhotoIds(4),
        participants: 6,
        note: 'Most of the line was wrapped around the second group of pillars. The turtle swam off strongly.',
      },
    ),
    playaPiskado: buildSample(
      'Playa Piskadó',
      28,
      {
        plastic_fragment: 214,
        plastic_bag: 88,
        fishing_line: 64,
        clothing: 44,
        rubber_fragment: 18,
      },
      { totalWeightKg: 21.5, weightEstimated: true },
    ),
    secondSaltPier: buildSample('Salt Pier', 66, { fishing_line: 58, plastic_bottle_small: 31 }),
    firstSaltPier: buildSample('Salt Pier', 125, { fishing_line: 92, food_wrapper: 49 }),
    firstTownPier: buildSample('Town Pier', 230, {
      plastic_cup: 117,
      drink_can: 113,
      glass_bottle: 57,
    }),
  };
}

/** A name of nearly the maximum length, with very large figures. */
export function buildExtremeSurvey() {
  const itemCounts = Object.fromEntries(
    itemTypeIdValues.filter((id) => id !== 'other_item').map((id) => [id, 10_000]),
  );
  return buildSample('Town Pier', 2, itemCounts, {
    siteName:
      'Washington Slagbaai National Park, the northern mooring between Boka Bartol and Playa Funchi, outer reef wall',
    country: 'GS',
    transectLengthM: 1000,
    transectWidthM: 1000,
    areaM2: 1_000_000,
    totalWeightKg: 50_000,
    durationMin: 599,
  });
}
