import { suggestCountry } from '../../../src/models/site/suggestCountry';

jest.mock('@rapideditor/country-coder', () => {
  throw new Error('country-coder was evaluated');
});

it('evaluates the country borders at the first call, not at import', () => {
  expect(() => suggestCountry({ lat: 0, lng: 0 })).toThrow('country-coder was evaluated');
});
