import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';

/** Sets the colour variables that Tailwind classes read. Each window root needs one. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const colorVariables = useMemo(() => {
    const entries = Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]);
    return vars(Object.fromEntries(entries));
  }, [colors]);

  return (
    <View className="flex-1" style={colorVariables}>
      {children}
    </View>
  );
}
