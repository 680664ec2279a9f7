import { createElement, useEffect, useImperativeHandle, type ReactNode } from 'react';
import type { HtmlViewProps } from '../../app/src/types/adapters/views';

/** A component that renders nothing and exposes its props while it is mounted. */
export interface FakeView<Props> {
  Component(props: Props): ReactNode;
  isMounted(): boolean;
  /** Returns the props of the most recently rendered instance. Throws when none is mounted. */
  getProps(): Props;
}

export interface FakeHtmlView extends FakeView<Omit<HtmlViewProps, 'ref'>> {
  /** The messages that the app posted to the page. */
  postedMessages: string[];
  /** Sends a message from the page to the app. */
  emitMessage(message: string): void;
}

export function createFakeView<Props>(): FakeView<Props> {
  const mountedProps = new Set<Props>();

  function Component(props: Props): null {
    useEffect(() => {
      mountedProps.add(props);
      return () => void mountedProps.delete(props);
    }, [props]);
    return null;
  }

  function getProps(): Props {
    const props = [...mountedProps].at(-1);
    if (props === undefined) throw new Error('The fake view is not mounted');
    return props;
  }

  return { Component, getProps, isMounted: () => mountedProps.size > 0 };
}

export function createFakeHtmlView(): FakeHtmlView {
  const view = createFakeView<Omit<HtmlViewProps, 'ref'>>();
  const postedMessages: string[] = [];

  function Component({ ref, ...props }: HtmlViewProps): ReactNode {
    useImperativeHandle(ref, () => ({ postMessage: (message) => postedMessages.push(message) }));
    return createElement(view.Component, props);
  }

  return {
    ...view,
    Component,
    postedMessages,
    emitMessage: (message) => view.getProps().onMessage(message),
  };
}
