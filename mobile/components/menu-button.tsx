import { useState, type ComponentProps, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { openWebLink } from '@/services/web-link';

type Props = Pick<ComponentProps<typeof Button>, 'kind' | 'iconOnly' | 'style'> & {
  url: string;
  label?: string;
};

export function MenuButton({ url, label = 'Open store menu', ...look }: Props): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const open = async (): Promise<void> => setFailedUrl((await openWebLink(url)) ? null : url);
  return failedUrl === url ? (
    <Button {...look} label="Couldn’t open the menu" icon="alert-circle" onPress={open} />
  ) : (
    <Button {...look} label={label} icon="open-outline" onPress={open} />
  );
}
