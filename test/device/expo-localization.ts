let tags = ['en-US'];

afterEach(() => void (tags = ['en-US']));

/** Best first. Call it before the app starts. */
export const setDeviceLanguages = (...chosen) => void (tags = chosen);

export const useCalendars = () => [{ firstWeekday: null }];

export const useLocales = () => tags.map((languageTag) => ({ languageTag }));
