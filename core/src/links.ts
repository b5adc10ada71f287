/** Only these addresses are stored or opened: a menu may hold any text. */
export function isWebLink(text: string): boolean {
  return /^https?:\/\/[^\s/?#\p{Cc}][^\s\p{Cc}]*$/iu.test(text);
}
