import type { Ref } from 'react';

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect: (value: Date) => void;
  onDismiss: () => void;
}

export interface PickerOption<Value extends string> {
  value: Value;
  label: string;
}

/** The picker is open while it is mounted. */
export interface OptionPickerProps<Value extends string> {
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

export interface HtmlViewHandle {
  postMessage(message: string): void;
}

/** Hosts a self-contained HTML page that fills its parent, and exchanges strings with it. */
export interface HtmlViewProps {
  ref: Ref<HtmlViewHandle>;
  html: string;
  label: string;
  onMessage: (message: string) => void;
  /** The page failed to load. */
  onFailure: () => void;
  /** The system terminated the page's renderer, as it may while the app is in the background. */
  onTerminate: () => void;
}
