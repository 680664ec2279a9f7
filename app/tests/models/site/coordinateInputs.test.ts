import fc from 'fast-check';
import {
  createCoordinateInputs,
  parseCoordinateInput,
  parseCoordinatePair,
  setHemisphere,
} from '../../../src/models/site/coordinateInputs';
import { formatPosition } from '../../../src/models/site/formatPosition';
import { getSitePosition } from '../../../src/models/site/measureSite';
import { buildSiteDraft } from '../../support/siteFactories';

function parsePosition(text: string) {
  return getSitePosition(buildSiteDraft({ geometryType: 'manual', ...parseCoordinatePair(text) }));
}

describe('a pair of coordinates', () => {
  it.each([
    '12.0834, -68.2837',
    '12.0834,-68.2837',
    ' (12.0834 −68.2837)\n',
    '12,0834, -68,2837',
    '12,0834; -68,2837',
    '12,0834 -68,2837',
    '12.0834° N, 68.2837° W',
    '12.0834n68.2837w',
    '68.2837 W / 12.0834 N',
    "12°05.004'N 68°17.022'W",
    "N12°05.004' W068°17.022'",
    'N 12 05,004 W 68 17,022',
    '12 05.004 -68 17.022',
    `12°05'00.24"N 68°17'01.32"W`,
    '12º 05′ 00.24″ N, 68º 17’ 01.32” W',
  ])('reads %j', (text) => {
    expect(parsePosition(text)).toEqual({ lat: 12.0834, lng: -68.2837 });
  });

  it.each(['10.118,99.815', '10,118 99,815', '10,118, 99,815'])(
    'reads the unsigned %j as north and east',
    (text) => {
      expect(parsePosition(text)).toEqual({ lat: 10.118, lng: 99.815 });
    },
  );

  it('keeps the sign of an angle under one degree', () => {
    expect(parsePosition("-0°30', -0°15'")).toEqual({ lat: -0.5, lng: -0.25 });
  });

  it.each(['12,0834', '12 05.004', '12 05 045', '12 05 68 17', 'Salt Pier', ''])(
    'does not split %j',
    (text) => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );

  it.each(['12-05.004', '10.1185 - 99.8156', '10.1185° – 99.8156°'])(
    'does not read the dash in %j as a minus sign',
    (text) => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );

  it.each(['16, 8', '-16. 8', '16 ,85'])('does not split %j at its stray space', (text) => {
    expect(parseCoordinatePair(text)).toBeNull();
  });
});

describe('one coordinate', () => {
  it.each([
    ['16.8', 'S', -16.8],
    ['16,125', 'N', 16.125],
    ['16 48', 'S', -16.8],
    ['-16.8', 'N', -16.8],
    ['-16.8', 'S', -16.8],
    ['16.8 n', 'S', 16.8],
  ] as const)('reads %j with the control on %s as %d', (text, hemisphere, value) => {
    expect(parseCoordinateInput({ text, hemisphere }, 'latitude')).toEqual({ ok: true, value });
  });

  it.each([
    [' ', 'required'],
    ['12.3.4', 'unreadable'],
    ['12.5 30', 'unreadable'],
    ['12.5 O', 'unreadable'],
    ['12 05 045', 'unreadable'],
    ["12°60'", 'minutesOutOfRange'],
    ['12 05 60', 'minutesOutOfRange'],
    ['90.1', 'degreesOutOfRange'],
    ['68.2 W', 'wrongAxis'],
    ['-12 N', 'conflictingSign'],
  ])('rejects the latitude %j as %s', (text, error) => {
    expect(parseCoordinateInput({ text, hemisphere: 'N' }, 'latitude')).toEqual({
      ok: false,
      error,
    });
  });

  it('drops a typed sign when the hemisphere is set', () => {
    expect(setHemisphere({ text: '-16.8', hemisphere: 'S' }, 'N')).toEqual({
      text: '16.8',
      hemisphere: 'N',
    });
  });
});

describe('a position written by the app', () => {
  const positionArbitrary = fc.record({
    lat: fc.integer({ min: -900_000, max: 900_000 }).map((value) => value / 10_000),
    lng: fc.integer({ min: -1_800_000, max: 1_800_000 }).map((value) => value / 10_000),
  });

  it('is read back from its display text', () => {
    const property = fc.property(positionArbitrary, (position) => {
      expect(parsePosition(formatPosition(position))).toEqual(position);
    });

    fc.assert(property, { seed: 1 });
  });

  it('is read back from its inputs, with a decimal comma', () => {
    const property = fc.property(positionArbitrary, (position) => {
      const inputs = createCoordinateInputs(position, ',');
      expect(getSitePosition(buildSiteDraft({ geometryType: 'manual', ...inputs }))).toEqual(
        position,
      );
    });

    fc.assert(property, { seed: 1 });
  });
});
