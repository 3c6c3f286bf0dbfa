import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/card';

export function PreviewFrame({ children }: PropsWithChildren) {
  const { height } = useWindowDimensions();
  return <Card style={{ height: height * 0.55 }}>{children}</Card>;
}
