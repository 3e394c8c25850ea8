/** The screen stays on while any tag is held. */
export const keptAwake = new Set();

export const activateKeepAwakeAsync = async (tag) => void keptAwake.add(tag);
export const deactivateKeepAwake = async (tag) => void keptAwake.delete(tag);

beforeEach(() => keptAwake.clear());
