/** The router's own topics, which the log can be filtered by. */
export const LOG_TOPICS = ['error', 'warning', 'info', 'hotspot', 'system'] as const;

/** What Watch can alert on. The last three have no topic of their own on a router. */
export const ALERT_TOPICS = [...LOG_TOPICS, 'login-failed', 'offline', 'restart'] as const;

export type LogTopic = (typeof LOG_TOPICS)[number];
