import account from './account.json';
import auth from './auth.json';
import common from './common.json';
import countries from './countries.json';
import debris from './debris.json';
import dive from './dive.json';
import errors from './errors.json';
import guide from './guide.json';
import impact from './impact.json';
import itemTypes from './itemTypes.json';
import photos from './photos.json';
import review from './review.json';
import share from './share.json';
import site from './site.json';
import surveys from './surveys.json';
import sync from './sync.json';
import taxa from './taxa.json';
import wildlife from './wildlife.json';
import wizard from './wizard.json';

export const indonesianTexts = {
  account,
  auth,
  common,
  countries,
  debris,
  dive,
  errors,
  guide,
  impact,
  photos,
  review,
  share,
  site,
  surveys,
  sync,
  wildlife,
  wizard,
  itemTypes,
  taxa,
};
