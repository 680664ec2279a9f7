import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { ReviewIssue } from './reviewIssue';
import { useEditStep } from './useEditStep';

const SEVERITY_STYLES = {
  error: { icon: CircleAlert, color: 'danger', className: 'bg-dangerFill' },
  warning: { icon: TriangleAlert, color: 'warning', className: 'bg-warningFill' },
} as const;

/** Each issue is a link to its field. */
export function IssueList({ issues }: { issues: readonly ReviewIssue[] }): ReactNode {
  const editStep = useEditStep();
  if (issues.length === 0) {
    return null;
  }
  return (
    <View className="gap-px overflow-hidden rounded-field">
      {issues.map(({ severity, step, field, message }) => {
        const { icon, color, className } = SEVERITY_STYLES[severity];
        return (
          <Touchable
            key={`${severity}:${field}`}
            onPress={() => editStep(step, field)}
            className={className}
            contentClassName="min-h-touch flex-row items-center gap-2 py-2 pl-3 pr-2"
          >
            <Icon icon={icon} color={color} size={16} />
            <AppText variant="caption" font="medium" color={color} className="flex-1">
              {message}
            </AppText>
            <Icon icon={ChevronRight} color={color} size={16} />
          </Touchable>
        );
      })}
    </View>
  );
}
