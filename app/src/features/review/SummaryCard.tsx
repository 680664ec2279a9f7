import { Fragment, useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ScrollToViewContext } from '../wizard/StepScrollView';
import { DebrisSummaryRow } from './DebrisSummaryRow';
import { DiveSummaryRow } from './DiveSummaryRow';
import { IssueList } from './IssueList';
import type { ReviewIssue } from './reviewIssue';
import { SiteSummaryRow } from './SiteSummaryRow';
import { useReviewWarnings } from './useReviewWarnings';
import { WildlifeSummaryRow } from './WildlifeSummaryRow';

const SECTIONS = [
  { step: 'site', Row: SiteSummaryRow },
  { step: 'dive', Row: DiveSummaryRow },
  { step: 'debris', Row: DebrisSummaryRow },
  { step: 'wildlife', Row: WildlifeSummaryRow },
] as const;

interface SummaryCardProps {
  errors: readonly ReviewIssue[];
  /** Each increase scrolls to the first error. */
  blockedSubmitCount: number;
}

export function SummaryCard({ errors, blockedSubmitCount }: SummaryCardProps): ReactNode {
  const issues = [...errors, ...useReviewWarnings()];
  const scrollToView = useContext(ScrollToViewContext);
  const firstErrorRef = useRef<View>(null);

  useEffect(() => {
    if (blockedSubmitCount > 0) scrollToView?.(firstErrorRef.current);
  }, [blockedSubmitCount, scrollToView]);

  return (
    <Card isFlush className="py-1">
      {SECTIONS.map(({ step, Row }, index) => (
        <Fragment key={step}>
          {index > 0 && <Divider />}
          <View
            ref={step === errors[0]?.step ? firstErrorRef : null}
            collapsable={false}
            className="gap-2.5 px-4 py-3"
          >
            <Row />
            <IssueList issues={issues.filter((issue) => issue.step === step)} />
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
