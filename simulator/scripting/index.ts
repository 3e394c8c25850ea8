export { ScriptError } from './host';
export type { ScriptHost, ScriptQuirks, ScriptResult, ScriptRow } from './host';
export { runScript } from './run-script';
