export { SurveyDetailScreen as default } from '../../../src/screens/surveys/SurveyDetailScreen';
