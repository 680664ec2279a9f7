import areaCases from '../../../../dev/cases/area.json';
import { isLargeArea, measurePolygon, measureTransect } from '../../../src/models/geometry/area';

describe('the cases shared with the server', () => {
  it.each(areaCases.polygons)('measures the polygon: $name', ({ points, areaM2, error }) => {
    expect(measurePolygon(points)).toEqual({ areaM2, error });
  });

  it.each(areaCases.transects)(
    'measures the transect: $name',
    ({ lengthM, widthM, areaM2, error }) => {
      expect(measureTransect(lengthM, widthM)).toEqual({ areaM2, error });
    },
  );
});

it('counts an area as large only above 50,000 m²', () => {
  expect([50_000, 50_001].map(isLargeArea)).toEqual([false, true]);
});
