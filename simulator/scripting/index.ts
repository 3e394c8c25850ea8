export { ScriptError } from './host';
export type { ScriptHost, ScriptQuirks, ScriptResult } from './host';
export { LOG_LEVELS } from './menu-syntax';
export { runScript } from './run-script';
