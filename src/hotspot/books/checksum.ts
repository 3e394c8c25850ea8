/** FNV-1a, as seven characters. It finds damage and makes short names, and keeps no secret. */
export function checksum(text: string): string {
  let sum = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) sum = Math.imul(sum ^ text.charCodeAt(at), 0x01000193);
  return (sum >>> 0).toString(36).padStart(7, '0');
}

/** An id that every device works out alike from the same facts, so that the router refuses a second entry. */
export function fixedId(prefix: string, ...facts: (string | number)[]): string {
  const text = JSON.stringify(facts);
  const first = checksum(text);
  return `${prefix}-${first}${checksum(first + text)}`;
}
