import type { ReactNode } from 'react';
import { DepthCard } from '../../features/dive/DepthCard';
import { EffortSummary } from '../../features/dive/EffortSummary';
import { NoteCard } from '../../features/dive/NoteCard';
import { ParticipantsCard } from '../../features/dive/ParticipantsCard';
import { TimeCard } from '../../features/dive/TimeCard';
import { StepScreen } from '../../features/wizard/StepScreen';
import { StepScrollView } from '../../features/wizard/StepScrollView';

export function DiveStepScreen(): ReactNode {
  return (
    <StepScreen step="dive" summary={<EffortSummary />}>
      <StepScrollView>
        <TimeCard />
        <DepthCard />
        <ParticipantsCard />
        <NoteCard />
      </StepScrollView>
    </StepScreen>
  );
}
