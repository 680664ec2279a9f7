import type { ReactNode } from 'react';
import { AppText } from './AppText';

export function SectionLabel({ label }: { label: string }): ReactNode {
  return (
    <AppText
      role="heading"
      variant="label"
      color="muted"
      className="px-1 uppercase tracking-[0.6px]"
    >
      {label}
    </AppText>
  );
}
