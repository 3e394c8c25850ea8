import type { PrintedDocument, Printing } from './types';

/** expo-print would print the app's own page, so the document gets a frame of its own. */
async function openDialog({ html }: PrintedDocument): Promise<void> {
  const frame = document.createElement('iframe');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.tabIndex = -1;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  // Some browsers return from print() while their dialog still needs the frame.
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}

export const printing: Printing = { toPrinter: openDialog, toPdf: openDialog };
