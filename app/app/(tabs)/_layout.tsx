import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useLiveUpdates } from '../../src/features/impact/useLiveUpdates';
import { TabBar } from '../../src/features/navigation/TabBar';
import { useInterruptedPick } from '../../src/features/photos/useInterruptedPick';

export default function TabsLayout(): ReactNode {
  useLiveUpdates();
  useInterruptedPick();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="impact" />
      <Tabs.Screen name="account" />
    </Tabs>
  );
}
