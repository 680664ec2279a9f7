import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeHtmlView } from '../../src/native/NativeHtmlView';
import type { HtmlViewHandle } from '../../src/types/adapters/views';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView: function WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View {...props} />;
    },
  };
});

function renderHtmlView() {
  const props = {
    ref: createRef<HtmlViewHandle>(),
    onMessage: jest.fn(),
    onFailure: jest.fn(),
    onTerminate: jest.fn(),
  };
  render(<NativeHtmlView {...props} html="<p>page</p>" label="Map" />);
  return { ...props, webView: screen.getByLabelText('Map') };
}

it('loads the page from a string', () => {
  expect(renderHtmlView().webView).toHaveProp('source', { html: '<p>page</p>' });
});

it('posts a message unchanged, as data', () => {
  renderHtmlView().ref.current?.postMessage('");alert(1)//');

  expect(mockPostMessage).toHaveBeenCalledWith('");alert(1)//');
});

it('forwards the text of a page message', () => {
  const { webView, onMessage } = renderHtmlView();

  fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"started"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"started"}');
});

it.each([
  ['error', 'onFailure'],
  ['contentProcessDidTerminate', 'onTerminate'],
  ['renderProcessGone', 'onTerminate'],
] as const)('reports the %s event through %s', (eventName, callbackName) => {
  const htmlView = renderHtmlView();

  fireEvent(htmlView.webView, eventName, { nativeEvent: {} });

  expect(htmlView[callbackName]).toHaveBeenCalledTimes(1);
});

it.each([
  ['about:blank', true],
  ['https://example.org/', false],
])('responds to a navigation request for %s with %s', (url, isAllowed) => {
  const { webView } = renderHtmlView();

  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});
