import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { renderSiteStep } from '../../support/renderSiteStep';

const isScrollEnabled = () => screen.UNSAFE_getByType(ScrollView).props.scrollEnabled;

beforeEach(async () => {
  await renderSiteStep();
  fireEvent(screen.getByLabelText('Zoom in'), 'touchStart');
});

it('does not scroll the form while the map is touched', () => {
  expect(isScrollEnabled()).toBe(false);
});

it('scrolls the form again after a touch ends outside the map', () => {
  fireEvent(screen.getByText('Site name', { includeHiddenElements: true }), 'touchEnd');

  expect(isScrollEnabled()).toBe(true);
});
