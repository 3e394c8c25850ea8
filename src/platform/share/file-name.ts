/** A name may hold a router's or a seller's own words, which must not reach another folder. */
export function safeFileName(name: string): string {
  return name.replace(/[^\p{L}\p{N}._-]+/gu, '-').replace(/^[.-]+/, '');
}
