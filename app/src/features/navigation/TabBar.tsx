import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWizardLauncher } from '../wizard/useWizardLauncher';
import { TabButton } from './TabButton';

/** New Survey looks like a tab, but opens the wizard over the tabs. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { startSurvey } = useWizardLauncher();

  function renderTab(routeName: string, icon: LucideIcon, label: string): ReactNode {
    return (
      <TabButton
        icon={icon}
        label={label}
        isSelected={state.routes[state.index]?.name === routeName}
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {renderTab('index', ClipboardList, t('common.tabs.surveys'))}
      <TabButton
        icon={CirclePlus}
        label={t('common.tabs.newSurvey')}
        isSelected={false}
        onPress={startSurvey}
      />
      {renderTab('impact', ChartColumn, t('common.tabs.impact'))}
      {renderTab('account', UserRound, t('common.tabs.account'))}
    </View>
  );
}
