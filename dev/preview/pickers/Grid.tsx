import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface GridProps extends ViewProps {
  columnCount: number;
  /** The column of the first child, from 0. */
  firstColumnIndex?: number;
}

export function Grid({
  columnCount,
  firstColumnIndex = 0,
  children,
  ...viewProps
}: GridProps): ReactNode {
  const columnWidthPercent = 100 / columnCount;
  return (
    <View {...viewProps} style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
      <View style={{ width: `${firstColumnIndex * columnWidthPercent}%` }} />
      {Children.map(children, (child) => (
        <View style={{ width: `${columnWidthPercent}%` }}>{child}</View>
      ))}
    </View>
  );
}
