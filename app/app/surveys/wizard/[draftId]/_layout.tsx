export { WizardLayout as default } from '../../../../src/screens/wizard/WizardLayout';
