import {
  createSiteDraft,
  createSiteDraftFromSurvey,
  type SiteDraft,
} from '../../../src/models/site/siteDraft';
import { validateSite } from '../../../src/models/site/validateSite';
import { BONAIRE, buildRectangle, buildSiteDraft } from '../../support/siteFactories';

const buildMetricInput = (text: string) => ({ text, units: 'metric' as const });

const TRANSECT: Partial<SiteDraft> = {
  geometryType: 'transect',
  transectPosition: BONAIRE,
  transectLength: buildMetricInput('50'),
  transectWidth: buildMetricInput('4'),
};
const MANUAL: Partial<SiteDraft> = {
  geometryType: 'manual',
  manualLatitude: { text: '16.8', hemisphere: 'S' },
  manualLongitude: { text: '179.9', hemisphere: 'W' },
  manualArea: buildMetricInput('120.5'),
};

function getFields(overrides: Partial<SiteDraft>) {
  const result = validateSite(buildSiteDraft(overrides), '.');
  if (!result.ok) {
    throw new Error(`Expected a valid site; got errors ${JSON.stringify(result.error)}`);
  }
  return result.value;
}

it('gives a polygon its centroid and area, and drops the input of other geometry types', () => {
  expect(getFields({ ...TRANSECT, geometryType: 'polygon', name: ' Salt Pier ' })).toEqual({
    siteId: 'new-site',
    siteName: 'Salt Pier',
    country: 'BQ',
    environment: 'reef',
    geometryType: 'polygon',
    position: BONAIRE,
    polygon: buildRectangle(BONAIRE),
    transectLengthM: null,
    transectWidthM: null,
    areaM2: 100,
  });
});

it('returns 200 m² and no polygon for a 50 m by 4 m transect', () => {
  expect(getFields(TRANSECT)).toMatchObject({
    areaM2: 200,
    polygon: [],
    transectLengthM: 50,
    transectWidthM: 4,
  });
});

it('stores a transect typed in feet in metres', () => {
  const transectLength = { text: '100', units: 'imperial' } as const;

  expect(getFields({ ...TRANSECT, transectLength })).toMatchObject({
    transectLengthM: 30.48,
    areaM2: 122,
  });
});

it('signs typed coordinates by their hemispheres and rounds the typed area', () => {
  expect(getFields(MANUAL)).toMatchObject({ position: { lat: -16.8, lng: -179.9 }, areaM2: 121 });
});

it('counts the length of the name in code points', () => {
  expect(getFields({ name: '🐢'.repeat(120) }).siteName).toHaveLength(240);
});

it('reports every missing field of an empty site', () => {
  expect(validateSite(createSiteDraft('new-site'), '.')).toEqual({
    ok: false,
    error: {
      area: { code: 'too_few_points' },
      name: { code: 'required' },
      country: { code: 'required' },
      environment: { code: 'required' },
    },
  });
});

it.each([
  ['name', 'tooLong', { name: 'a'.repeat(121) }],
  ['transectPosition', 'required', { ...TRANSECT, transectPosition: null }],
  ['transectWidth', 'sideOutOfRange', { ...TRANSECT, transectWidth: buildMetricInput('0') }],
  ['transectLength', 'sideOutOfRange', { ...TRANSECT, transectLength: buildMetricInput('-50') }],
  ['manualArea', 'invalidNumber', { ...MANUAL, manualArea: buildMetricInput('ten') }],
  ['area', 'area_out_of_range', { ...MANUAL, manualArea: buildMetricInput('1000001') }],
])('reports only %s as %s', (field, code, overrides) => {
  expect(validateSite(buildSiteDraft(overrides), '.')).toEqual({
    ok: false,
    error: { [field]: { code } },
  });
});

it.each([
  ['polygon', {}],
  ['transect', { ...TRANSECT, transectWidth: buildMetricInput('1.125') }],
  ['manual', MANUAL],
])('reproduces a %s survey from its draft, with a decimal comma', (_geometryType, overrides) => {
  const survey = getFields(overrides);

  const result = validateSite(createSiteDraftFromSurvey(survey, 'unused-site', ','), ',');

  expect(result).toEqual({ ok: true, value: survey });
});
