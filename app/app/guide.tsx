export { GuideScreen as default } from '../src/screens/account/GuideScreen';
