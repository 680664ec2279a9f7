import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../../app/src/types/adapters/views';
import { CalendarSheet } from './CalendarSheet';
import { TimeSheet } from './TimeSheet';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  return props.mode === 'date' ? <CalendarSheet {...props} /> : <TimeSheet {...props} />;
}
