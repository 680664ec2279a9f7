export { OnboardingScreen as default } from '../../src/screens/auth/OnboardingScreen';
