import { screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DraftProvider } from '../../src/features/wizard/DraftProvider';
import { createSiteDraft, type SiteDraft } from '../../src/models/site/siteDraft';
import { SiteStepScreen } from '../../src/screens/wizard/SiteStepScreen';
import type { Position } from '../../src/types/api';
import { renderInWizard } from './renderInWizard';
import { startMapPage } from './startMapPage';
import { buildDraft } from './surveyFactories';
import type { TestServicesOptions } from './testServices';

// The step's frame needs the wizard's navigator.
jest.mock('../../src/features/wizard/StepScreen', () => ({
  StepScreen: ({ children, summary }: Record<'children' | 'summary', ReactNode>) => (
    <>
      {children}
      {summary}
    </>
  ),
}));

/** Renders the Site step, by default empty, with its map page started. */
export async function renderSiteStep({
  site = createSiteDraft('new-site'),
  ...options
}: TestServicesOptions & { site?: SiteDraft } = {}) {
  const draft = buildDraft({ step: 'site', site });
  const { adapters, getDraft } = await renderInWizard(<></>, {
    ...options,
    draft,
    isOnline: false,
  });
  // Mounted inside act, since the step reads the page and asks for the location as it mounts.
  await screen.rerenderAsync(
    <DraftProvider initialDraft={draft}>
      <SiteStepScreen />
    </DraftProvider>,
  );
  const mapPage = await startMapPage(adapters.htmlView);
  return {
    ...mapPage,
    adapters,
    getSite: () => getDraft().site,
    addPoints: (points: Position[]) =>
      mapPage.sendMessages(
        ...points.map((position) => ({ type: 'pointAdded' as const, position })),
      ),
  };
}
