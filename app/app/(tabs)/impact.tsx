export { ImpactScreen as default } from '../../src/screens/impact/ImpactScreen';
