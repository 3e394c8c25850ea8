/** What a browser leaves to the page, and a phone does by itself. */
export interface Page {
  /** How much larger than usual the app itself has to draw text. */
  textZoom(): number;
  setTitle(title: string): void;
  /** Adds the keys that people expect of switches, tabs and menus. The result removes them. */
  listenToKeys(): () => void;
  /** Notes the control that was last pressed. The result gives it the focus back, unless another has it. */
  markFocus(): () => void;
}
