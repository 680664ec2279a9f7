import type { ReactNode } from 'react';
import { DebrisForm } from '../../features/debris/DebrisForm';
import { DebrisSummary } from '../../features/debris/DebrisSummary';
import { NoDebrisMessage } from '../../features/debris/NoDebrisMessage';
import { StepFooter } from '../../features/wizard/StepFooter';
import { StepScreen } from '../../features/wizard/StepScreen';
import { StepScrollView } from '../../features/wizard/StepScrollView';

export function DebrisStepScreen(): ReactNode {
  const footer = (
    <>
      <NoDebrisMessage />
      <StepFooter step="debris" summary={<DebrisSummary />} />
    </>
  );
  return (
    <StepScreen step="debris" footer={footer}>
      <StepScrollView>
        <DebrisForm />
      </StepScrollView>
    </StepScreen>
  );
}
