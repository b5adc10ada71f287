import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

export function SaveFailure(): ReactElement {
  return (
    <Text role="alert" tone="coral">
      This device couldn’t save the change. Free some storage and try again.
    </Text>
  );
}
