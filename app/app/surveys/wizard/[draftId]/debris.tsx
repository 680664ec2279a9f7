export { DebrisStepScreen as default } from '../../../../src/screens/wizard/DebrisStepScreen';
