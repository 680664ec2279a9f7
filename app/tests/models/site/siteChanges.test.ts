import { offsetPosition } from '../../../src/models/geometry/position';
import { applySiteChanges, switchGeometryType } from '../../../src/models/site/siteChanges';
import { suggestCountry } from '../../../src/models/site/suggestCountry';
import { BONAIRE, buildRectangle, buildSiteDraft, KOH_TAO } from '../../support/siteFactories';

describe('the country', () => {
  it.each([
    ['Bonaire', 'BQ', BONAIRE],
    ['Koh Tao', 'TH', KOH_TAO],
    ['Ceuta', 'ES', { lat: 35.889, lng: -5.32 }],
    ['Taveuni', 'FJ', { lat: -16.8, lng: -179.9 }],
    ['the open Atlantic', null, { lat: 25, lng: -45 }],
  ])('suggested for %s is %s', (_name, expectedCountry, position) => {
    expect(suggestCountry(position)).toBe(expectedCountry);
  });

  it('follows the position', () => {
    expect(applySiteChanges(buildSiteDraft(), { polygon: [KOH_TAO] }).country).toBe('TH');
  });

  it('stays once the user has picked it', () => {
    const site = buildSiteDraft({ isCountryPicked: true });

    expect(applySiteChanges(site, { polygon: [KOH_TAO] }).country).toBe('BQ');
  });

  it('stays that of the past site when the outline is adjusted', () => {
    const pastSite = {
      siteId: 'past-site',
      name: 'Salt Pier',
      country: 'NL',
      position: BONAIRE,
    } as const;
    const polygon = buildRectangle(offsetPosition(BONAIRE, 30, 0));

    expect(applySiteChanges(buildSiteDraft({ pastSite, country: 'NL' }), { polygon }).country).toBe(
      'NL',
    );
  });
});

describe('switching the geometry type', () => {
  it('fills entry by hand from the polygon, and keeps the polygon', () => {
    expect(switchGeometryType(buildSiteDraft(), 'manual', '.')).toMatchObject({
      manualLatitude: { text: '12.0834', hemisphere: 'N' },
      manualLongitude: { text: '68.2837', hemisphere: 'W' },
      manualArea: { text: '100', units: 'metric' },
      polygon: buildRectangle(BONAIRE),
    });
  });

  it('does not overwrite typed coordinates', () => {
    const site = buildSiteDraft({ manualLatitude: { text: '5', hemisphere: 'S' } });

    expect(switchGeometryType(site, 'manual', '.').manualLatitude).toEqual({
      text: '5',
      hemisphere: 'S',
    });
  });

  it('puts a new transect at the centre of the polygon', () => {
    expect(switchGeometryType(buildSiteDraft(), 'transect', '.').transectPosition).toEqual(BONAIRE);
  });
});
