export const clipboard = { text: '', refuses: false };

export async function setStringAsync(text) {
  if (!clipboard.refuses) clipboard.text = text;
  return !clipboard.refuses;
}
