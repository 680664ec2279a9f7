import type { components } from '../generated/apiSchema';

type Schemas = components['schemas'];

export type CountryCode = Schemas['CountryCode'];
export type DebrisCount = Schemas['DebrisCount'];
export type Environment = Schemas['Environment'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type GeometryType = Schemas['GeometryType'];
export type Impact = Schemas['Impact'];
export type ItemTypeId = Schemas['ItemTypeId'];
export type LiveEvent = Schemas['LiveEvent'];
export type Material = Schemas['Material'];
export type Passkey = Schemas['Passkey'];
export type Position = Schemas['Position'];
export type Profile = Schemas['Profile'];
export type SignIn = Schemas['SignIn'];
export type Survey = Schemas['Survey'];
export type SurveyChanges = Schemas['SurveyChanges'];
export type SurveyRequest = Schemas['SurveyRequest'];
export type Taxon = Schemas['Taxon'];
export type TaxonGroup = Schemas['TaxonGroup'];
export type TokenPair = Schemas['TokenPair'];
export type Units = Schemas['Units'];
export type WildlifeOutcome = Schemas['WildlifeOutcome'];
export type WildlifeRecord = Schemas['WildlifeRecord'];
export type WildlifeStatus = Schemas['WildlifeStatus'];
