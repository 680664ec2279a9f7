export { DiveStepScreen as default } from '../../../../src/screens/wizard/DiveStepScreen';
