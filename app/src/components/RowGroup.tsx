import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

export function RowSeparator(): ReactElement {
  return <View className="mx-4 h-px bg-separator" />;
}

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="overflow-hidden rounded-card bg-card">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowSeparator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
