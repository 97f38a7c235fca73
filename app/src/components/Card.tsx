import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { joinClassNames } from './class-names';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={joinClassNames('rounded-card bg-card p-4', className)} {...props} />;
}
