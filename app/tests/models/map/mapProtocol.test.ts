import { parseAppMessage, parsePageMessage } from '../../../src/models/map/mapProtocol';

it.each([
  ['malformed JSON', '{"type":'],
  ['an unknown type', '{"type":"openUrl"}'],
  ['a latitude beyond the pole', '{"type":"pointAdded","position":{"lat":91,"lng":0}}'],
  ['a missing longitude', '{"type":"pointAdded","position":{"lat":1,"lng":null}}'],
  ['a negative offset', '{"type":"readTileBytes","requestId":0,"offset":-1,"length":1}'],
  ['an oversized read', '{"type":"readTileBytes","requestId":0,"offset":0,"length":1000001}'],
])('rejects a page message with %s', (_description, text) => {
  expect(parsePageMessage(text)).toBeNull();
});

it('accepts a message only in its own direction', () => {
  const text = '{"type":"changeZoom","zoomDelta":1}';

  expect(parseAppMessage(text)).toEqual({ type: 'changeZoom', zoomDelta: 1 });
  expect(parsePageMessage(text)).toBeNull();
});
