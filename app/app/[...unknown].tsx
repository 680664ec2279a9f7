// A +not-found route would render outside the root layout, which loads the fonts.
export { UnknownRouteScreen as default } from '../src/screens/app/UnknownRouteScreen';
