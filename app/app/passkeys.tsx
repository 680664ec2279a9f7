export { PasskeysScreen as default } from '../src/screens/account/PasskeysScreen';
