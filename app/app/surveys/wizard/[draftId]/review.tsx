export { ReviewStepScreen as default } from '../../../../src/screens/wizard/ReviewStepScreen';
