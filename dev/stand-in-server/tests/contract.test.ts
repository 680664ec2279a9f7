// The behaviour that the sync relies on, checked against both servers so that they cannot drift.
import { after, before, describe } from 'node:test';
import { startDjangoServer } from '../../simulation/djangoServer';
import { startStandInServer } from '../standInServer';
import { createContractClient } from './contractClient';
import { definePhotoContract } from './photoContract';
import { defineSessionContract } from './sessionContract';
import { defineSurveyContract } from './surveyContract';

const SERVERS = {
  'the stand-in server': startStandInServer,
  Django: () => startDjangoServer('clearfathom_contract_e2e', 8130),
};

for (const [serverName, startServer] of Object.entries(SERVERS)) {
  describe(serverName, () => {
    let server: Awaited<ReturnType<typeof startServer>>;
    const createClient = () => createContractClient(server.url);

    before(async () => {
      server = await startServer();
    });
    after(() => server.stopServer());

    defineSessionContract(createClient);
    defineSurveyContract(createClient);
    definePhotoContract(createClient);
  });
}
