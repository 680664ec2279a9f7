export { WildlifeStepScreen as default } from '../../../../src/screens/wizard/WildlifeStepScreen';
