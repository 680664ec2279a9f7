export { SurveysScreen as default } from '../../src/screens/surveys/SurveysScreen';
