export { SiteStepScreen as default } from '../../../../src/screens/wizard/SiteStepScreen';
