/** With no time given, it waits only for what is already due, such as drawing and taps. */
export function sleep(ms = 0): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}
