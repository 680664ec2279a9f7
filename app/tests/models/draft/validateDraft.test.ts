import validationCases from '../../../../dev/cases/survey-validation.json';
import { draftSchema, type Draft } from '../../../src/models/draft/draft';
import { validateDraft } from '../../../src/models/draft/validateDraft';
import { createMetricInput, createSiteDraftFromSurvey } from '../../../src/models/site/siteDraft';
import type { SurveyRequest } from '../../../src/types/api';
import { buildDraft } from '../../support/surveyFactories';

const CONTEXT = { decimalSeparator: '.', today: validationCases.today } as const;

/** The path in DraftErrors for the start of each server-side field name. */
const ERROR_PATHS = {
  siteName: 'site.name',
  'position.lat': 'site.manualLatitude',
  'position.lng': 'site.manualLongitude',
  transectLengthM: 'site.transectLength',
  transectWidthM: 'site.transectWidth',
  areaM2: 'site.area',
  polygon: 'site.area',
  date: 'dive.date',
  durationMin: 'dive.duration',
  participants: 'dive.participants',
  minDepthM: 'dive.minDepth',
  maxDepthM: 'dive.maxDepth',
  note: 'dive.note',
  debrisCounts: 'debris.counts',
  totalWeightKg: 'debris.totalWeight',
  wildlifeRecords: 'wildlife',
  photoIds: 'photos',
};

function getErrorPath(field: string | null, code: string | null) {
  // The weight field is hidden on a debris-free survey, so its error leads to the switch.
  if (code === 'debris_free_with_weight') return 'debris.counts';
  return Object.entries(ERROR_PATHS).find(([prefix]) => field?.startsWith(prefix))?.[1];
}

/** Returns the draft of a user who enters the values of the base request with overrides. */
function buildCaseDraft(overrides: object): Draft {
  const survey = { ...validationCases.base, ...overrides } as SurveyRequest;
  // Only typed coordinates can be out of range.
  const geometryType = 'position' in overrides ? 'manual' : survey.geometryType;
  return buildDraft({
    createdAt: survey.createdAt,
    updatedAt: survey.updatedAt,
    site: createSiteDraftFromSurvey({ ...survey, geometryType }, survey.siteId, '.'),
    dive: {
      ...survey,
      durationText: String(survey.durationMin),
      minDepth: createMetricInput(survey.minDepthM, '.'),
      maxDepth: createMetricInput(survey.maxDepthM, '.'),
    },
    debris: {
      ...survey,
      itemCounts: Object.fromEntries(survey.debrisCounts.map((row) => [row.itemTypeId, row.count])),
      otherItems: survey.debrisCounts
        .filter(({ itemTypeId }) => itemTypeId === 'other_item')
        .map(({ otherLabel, count }, index) => ({
          id: `${index}`,
          label: otherLabel ?? '',
          count,
        })),
      totalWeight: createMetricInput(survey.totalWeightKg, '.'),
    },
    wildlifeRecords: survey.wildlifeRecords,
    photoIds: survey.photoIds,
  });
}

describe('the cases shared with the server', () => {
  const { cases } = validationCases;
  // A draft cannot hold an unknown country or a repeated item type: see the last two tests.
  const isRepresentable = (field: string) => field !== 'country' && !field.endsWith('itemTypeId');

  it.each(cases.filter(({ field }) => field === null))('accepts $name', ({ overrides }) => {
    expect(validateDraft(buildCaseDraft(overrides), CONTEXT)).toMatchObject({ ok: true });
  });

  it.each(cases.filter(({ field }) => field && isRepresentable(field)))(
    'rejects $name',
    ({ overrides, field, code }) => {
      const result = validateDraft(buildCaseDraft(overrides), CONTEXT);
      expect(result).toHaveProperty(`error.${getErrorPath(field, code)}.code`);
    },
  );

  it.each(cases.filter(({ field }) => field === 'country'))(
    'cannot store a $name',
    ({ overrides }) => {
      const { error } = draftSchema.safeParse(buildCaseDraft(overrides));
      expect(error?.issues.map(({ path }) => path.join('.'))).toContain('site.country');
    },
  );

  it.each(cases.filter(({ field }) => field?.endsWith('itemTypeId')))(
    'cannot produce a $name',
    ({ overrides }) => {
      expect(validateDraft(buildCaseDraft(overrides), CONTEXT)).toHaveProperty(
        'value.debrisCounts.length',
        1,
      );
    },
  );
});

it('returns every field of the base request', () => {
  const { revision: _revision, ...expectedFields } = validationCases.base;
  expect(validateDraft(buildCaseDraft({}), CONTEXT)).toEqual({ ok: true, value: expectedFields });
});

it('clears weightEstimated when there is no weight', () => {
  const draft = buildCaseDraft({ totalWeightKg: null, weightEstimated: true });
  expect(validateDraft(draft, CONTEXT)).toHaveProperty('value.weightEstimated', false);
});

it('reports the errors of several steps at once', () => {
  const draft = buildCaseDraft({ siteName: '', durationMin: 0, debrisCounts: [] });
  expect(validateDraft(draft, CONTEXT)).toMatchObject({
    error: {
      site: { name: { code: 'required' } },
      dive: { duration: { code: 'outOfRange' } },
      debris: { counts: { code: 'noDebris' } },
    },
  });
});
