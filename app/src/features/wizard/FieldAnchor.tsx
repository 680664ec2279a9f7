import { useContext, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollToViewContext } from './StepScrollView';
import { useTargetField } from './useTargetField';

interface FieldAnchorProps {
  /** The keys, in the step's errors, of the fields among children. */
  fields: readonly string[];
  className?: string;
  children: ReactNode;
}

/** Scrolls into view when a link in the review leads to one of its fields. */
export function FieldAnchor({ fields, className, children }: FieldAnchorProps): ReactNode {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useTargetField(fields, () => scrollToView?.(viewRef.current));
  return (
    <View ref={viewRef} collapsable={false} className={className}>
      {children}
    </View>
  );
}
