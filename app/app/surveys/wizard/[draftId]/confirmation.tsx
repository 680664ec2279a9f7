export { ConfirmationScreen as default } from '../../../../src/screens/wizard/ConfirmationScreen';
