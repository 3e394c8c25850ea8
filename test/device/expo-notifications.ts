export const AndroidImportance = { HIGH: 6 };

/** `shown` holds the title and body of each notification that reached the screen. */
export const notifications = { allowed: true, granted: false, shown: [] };

let handler;

export const setNotificationHandler = (given) => void (handler = given);
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => ({ granted: notifications.granted });
export const requestPermissionsAsync = async () => ({
  granted: (notifications.granted = notifications.allowed),
});

// The real package drops a notification that comes while the app is in front, unless the handler wants it.
export async function scheduleNotificationAsync({ content }) {
  const behaviour = await handler?.handleNotification({ request: { content } });
  if (notifications.granted && behaviour?.shouldShowBanner) notifications.shown.push(content);
  return String(notifications.shown.length);
}

beforeEach(() => Object.assign(notifications, { allowed: true, granted: false, shown: [] }));
