import { act, waitFor } from '@testing-library/react-native';
import type { FakeHtmlView } from '../../../dev/fakes/fakeViews';
import {
  parseAppMessage,
  type AppMessage,
  type PageMessage,
} from '../../src/models/map/mapProtocol';

/** Takes the map page's side of the protocol, and completes its start. */
export async function startMapPage(htmlView: FakeHtmlView) {
  async function sendMessages(...messages: PageMessage[]) {
    await act(async () =>
      messages.forEach((message) => htmlView.emitMessage(JSON.stringify(message))),
    );
  }

  function listMessages(type: AppMessage['type']) {
    return htmlView.postedMessages.map(parseAppMessage).filter((message) => message?.type === type);
  }

  await waitFor(() => expect(htmlView.isMounted()).toBe(true));
  await sendMessages({ type: 'started' }, { type: 'rendered' });
  return { sendMessages, listMessages };
}
