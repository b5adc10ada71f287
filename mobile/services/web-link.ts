import { isWebLink } from '@eighth-mile/core';

import { showInBrowser } from './browser';

/** Whether the link opened. It comes from a store's menu, so anything but http(s) is refused. */
export async function openWebLink(url: string): Promise<boolean> {
  if (!isWebLink(url)) return false;
  return showInBrowser(url).then(
    () => true,
    () => false,
  );
}
