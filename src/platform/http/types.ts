/** The system's own HTTP stack, which checks certificates itself. The computer has none that reaches a router. */
export type SystemFetch = typeof fetch | undefined;
