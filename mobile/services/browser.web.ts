/** expo-web-browser would open a pop-up that can reach back into this page. */
export async function showInBrowser(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
