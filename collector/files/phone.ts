/** The number as written, if it is a North American one that a dialler can call. */
export function readPhone(text: string): string | undefined {
  const isNumber = /^[+\d\s().–-]+$/.test(text) && /^1?[2-9]\d{9}$/.test(text.replace(/\D/g, ''));
  return isNumber ? text : undefined;
}
