export { ScriptError } from './host';
export type { ScriptHost, ScriptQuirks, ScriptResult } from './host';
export { runScript } from './run-script';
