/** What is printed or scanned looks the same in both themes, and suits a printer with only black. */
export const PRINT_COLORS = { paper: '#FFFFFF', ink: '#000000', faint: '#555555', cutLine: '#999999' };
