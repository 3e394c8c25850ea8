import type { ScriptQuirks } from '../scripting';

const OFF_ON = [false, true] as const;

const SCRIPT_QUIRKS = {
  typedVariables: OFF_ON,
  strictPick: OFF_ON,
  countsCharacters: OFF_ON,
  unsetIsEmptyText: OFF_ON,
  lenientGet: OFF_ON,
  looseWhere: OFF_ON,
  refusesEscapedQuestionMark: OFF_ON,
} satisfies Record<keyof ScriptQuirks, typeof OFF_ON>;

/** Behaviours that no source confirms. The first value of each is the default. */
export const QUIRKS = {
  profileInUse: ['deleted', 'refused'],
  builtInRows: ['protected', 'removable'],
  userTotals: ['at-logout', 'live'],
  usageAfterPowerCut: ['lost', 'kept'],
  sessionOfRemovedUser: ['stays', 'ends'],
  profileChange: ['at-next-login', 'at-once'],
  disconnectEnds: ['one-session', 'all-of-user'],
  httpCookieAfterDisconnect: ['survives', 'removed'],
  activeIds: ['address', 'counter'],
  sameNameOnTwoServers: ['allowed', 'refused'],
  userNameCase: ['sensitive', 'ignored'],
  duplicateUserText: ['with-server', 'plain'],
  zeroLimit: ['absent', 'shown'],
  emptyRateLimit: ['clears', 'refused'],
  malformedRateLimit: ['stored', 'refused'],
  removeWithBadId: ['earlier-rows-go', 'none-go'],
  invalidUtf8: ['raw', 'escaped'],
  passwordMask: ['*****', '***', 'absent'],
  missingRest: ['html-404', 'plain-text'],
  bypassedClient: ['rest', 'login-page'],
  clockDurations: ['accepted', 'refused'],
  logTimes: ['short', 'full'],
  logoutAccountTopic: OFF_ON,
  logIdsAfterReboot: ['restart', 'continue'],
  secondLoggingRule: ['once', 'twice'],
  logIdComparison: ['numbers', 'text'],
  health: ['rows', 'flat', 'none'],
  oldExecute: ['unknown-parameter', 'no-such-command'],
  qrWithoutPap: ['challenge-error', 'plain-form'],
  oldDeviceMode: ['no-menu', 'some-features'],
  blockedServer: ['disabled', 'invalid'],
  missingPackage: ['no-menu', 'refuses'],
  oldIpv6: ['no-menu', 'present'],
  largeOldFile: ['refused', 'cut', 'stored'],
  fileWithoutFtp: ['refused', 'allowed'],
  fileOnTakenName: ['refused', 'overwrites'],
  unknownVariable: ['left', 'emptied'],
  echoedText: ['raw', 'escaped'],
  noTotalLimit: ['empty', 'dashes'],
  disabledUserError: ['invalid-login', 'other'],
  missingOverrideFile: ['not-found', 'from-main'],
  pagesAfterAdd: ['absent', 'created'],
  flashFolder: ['as-sent', 'prefixed'],
  editedPages: ['at-once', 'after-restart'],
  editingServerProfile: ['logins-stay', 'logins-drop'],
  linkOfDisabledSecret: ['stays-up', 'drops'],
  neverLoggedOut: ['1970', 'absent'],
  cutOffConnection: ['reset', 'silent', 'survives'],
  abandonedModeUpdate: ['pending', 'cancelled'],
  secondWifiSecurity: ['open', 'inherited'],
  oldTimer: ['after-interval', 'at-once'],
  signReply: ['when-done', 'at-once'],
  freshCertificate: ['usable', 'refused-at-first'],
  restPolicyOnOld: ['refused', 'accepted'],
  hookRights: ['reduced', 'full'],
  schedulerWithoutPolicyRight: ['allowed', 'refused'],
  schedulerBeforeStartDate: ['idle', 'runs'],
  outputEndsWithLineBreak: OFF_ON,
  ...SCRIPT_QUIRKS,
} as const;

export type Quirks = { -readonly [Name in keyof typeof QUIRKS]: (typeof QUIRKS)[Name][number] };

const side = (index: number): Quirks =>
  Object.fromEntries(Object.entries(QUIRKS).map(([name, values]) => [name, values[index]])) as Quirks;

export const DEFAULT_QUIRKS: Readonly<Quirks> = side(0);
/** Every quirk the other way at once. */
export const OTHER_QUIRKS: Readonly<Quirks> = side(1);
