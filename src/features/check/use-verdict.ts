import { useTranslation } from 'react-i18next';
import { statusOf, type Reading } from '@/hotspot/check/lookup';
import { verdictOf, type Clues, type Verdict } from '@/hotspot/check/verdict';
import type { Evidence } from '@/hotspot/voucher/evidence';
import { DATA_LIMITS } from '@/hotspot/voucher/limits';
import { dataAgainst, dataLeftOf, SPENT_DATA } from '@/hotspot/voucher/usage';
import { useFormat } from '@/ui/format/use-format';

export interface WordedVerdict {
  verdict: Verdict;
  title: string;
  text: string;
}

/** `deviceNames` are by MAC address. */
export function useVerdict(
  evidence: Evidence,
  deviceNames: ReadonlyMap<string, string>,
): (reading: Reading, clues: Clues) => WordedVerdict {
  const { t } = useTranslation('check');
  const format = useFormat();
  const named = (mac: string): string => (deviceNames.has(mac) ? `${deviceNames.get(mac)} (${mac})` : mac);
  return (reading, clues) => {
    const { user, sessions } = reading;
    const verdict = verdictOf(reading, evidence, clues);
    const used = dataAgainst(statusOf(reading, evidence));
    const spent = DATA_LIMITS.find((limit) => dataLeftOf(user[limit], used[limit]) === 0) ?? 'dataLimit';
    const words = t(`verdict.${verdict}`, {
      returnObjects: true,
      device: (verdict === 'tied' ? [user] : sessions).map(({ macAddress }) => named(macAddress)).join(', '),
      time: format.duration(user.timeLimit),
      data: format.bytes(user[spent]),
      server: user.server,
      theirs: clues.server,
      typed: clues.failure?.code,
      reason: clues.failure?.reason,
    });
    const spentElsewhere = verdict === 'out-of-data' && user[spent] === SPENT_DATA;
    return { verdict, ...words, ...(spentElsewhere && { text: t('spentElsewhere') }) };
  };
}
