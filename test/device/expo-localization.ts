let tags = ['en-US'];

afterEach(() => void (tags = ['en-US']));

/** Best first. Call it before the app starts. */
export const setDeviceLanguages = (...chosen) => void (tags = chosen);

export const getCalendars = () => [{ firstWeekday: tags[0] === 'en-US' ? 1 : 2 }];

export const useLocales = () => tags.map((languageTag) => ({ languageTag }));
