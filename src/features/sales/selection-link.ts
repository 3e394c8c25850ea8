import { Buffer } from 'buffer';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useGo } from '@/connection/connection';
import type { Selection } from '@/hotspot/figures/single-sales';
import { isSplit } from '@/hotspot/figures/splits';

// A key may be any name, and parameters are decoded twice on their way, so it travels as hex.

/** Opens the single sales behind a total. */
export function useOpenSales(): (selection: Selection) => void {
  const go = useGo();
  return ({ first, last, until, line }) =>
    go.push('single-sales', {
      first: String(first),
      last: String(last),
      ...(until !== undefined && { until: String(until) }),
      ...(line && { by: line.by, line: Buffer.from(line.key).toString('hex') }),
    });
}

const timeIn = (text = ''): number | undefined => (/^\d{1,12}$/.test(text) ? Number(text) : undefined);

/** What the address asks for. Without dates, that is the given day. */
export function useSelection(otherwise: number): Selection {
  const { first, last, until, by = '', line = '' } = useLocalSearchParams<Partial<Record<string, string>>>();
  return useMemo(
    () => ({
      first: timeIn(first) ?? otherwise,
      last: timeIn(last) ?? otherwise,
      until: timeIn(until),
      line: isSplit(by) ? { by, key: Buffer.from(line, 'hex').toString() } : undefined,
    }),
    [first, last, until, by, line, otherwise],
  );
}
