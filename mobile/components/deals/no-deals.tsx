import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { WidenButton } from '@/components/widen-button';

/** `onShowAll` is null when no category is chosen. */
export function NoDeals({ onShowAll }: { onShowAll: (() => void) | null }): ReactElement {
  return (
    <EmptyState icon="pricetags" title="No deals in range today." body="Menus are checked again every day.">
      <WidenButton />
      {onShowAll && <Button label="Show all categories" kind="plain" onPress={onShowAll} />}
    </EmptyState>
  );
}
