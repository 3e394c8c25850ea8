/** The text of each toast shown in this test. */
export const shownToasts = [];

export const toast = ({ title }) => void shownToasts.push(title);

beforeEach(() => void (shownToasts.length = 0));
