import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { PROFILES_KEY, useResource } from '@/connection/router-data';
import { useRouterTarget } from '@/connection/use-router-target';
import type { Tender } from '@/hotspot/books/entry';
import type { Offer } from '@/hotspot/counter/offers';
import {
  cancelCounterSale,
  finishCounterSale,
  sellVoucher,
  type CounterSaleResult,
} from '@/hotspot/counter/sell';
import type { Plan } from '@/hotspot/plan';
import { ExplainedError } from '@/ui/feedback/error-text';
import { useAction } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';
import { useNoPassword } from '../voucher-terms/use-no-password';
import type { TroublesQuery } from './use-plan-troubles';

const BOARD_SECONDS = 60;
const BOARD_KEEPS_MS = 90_000;

export interface Selling {
  /** Of the next sale. It is cash again after each. */
  tender: Tender;
  setTender: (tender: Tender) => void;
  sell: (offer: Offer) => void;
  finish: (saleId: string) => void;
  cancel: (saleId: string) => void;
  /** The key of the offer, or the id of the sale, that is being worked on. */
  busyWith: string | undefined;
  error: unknown;
  sheet: ReactNode;
}

export function useSelling(troubles: TroublesQuery): Selling {
  const { t } = useTranslation(['sell', 'expiry', 'vouchers']);
  const target = useRouterTarget();
  const queries = useQueryClient();
  const confirm = useConfirm();
  const go = useGo();
  const noPassword = useNoPassword();
  const board = useResource(BOARD_SECONDS);
  const [subject, setSubject] = useState<string>();
  const [tender, setTender] = useState<Tender>('cash');
  // The tiles can still be tapped while the ticket slides in.
  const atCounter = useRef(true);
  useFocusEffect(
    useCallback(() => {
      atCounter.current = true;
      return () => void (atCounter.current = false);
    }, []),
  );

  /** Asks about expiry only when the warning had not reached the screen by the time of the tap. */
  async function mayIssue({ id, name }: Plan): Promise<boolean> {
    if ((await noPassword.settle()) === undefined) return false;
    if (troubles.data) return true;
    const { data } = await troubles.refetch({ cancelRefetch: false, throwOnError: true });
    const trouble = data?.get(id);
    if (!trouble) return true;
    const title = t('expiry:troubleTitle', { name });
    return confirm({ title, text: t(`expiry:trouble.${trouble}`), confirm: t('sellAnyway') });
  }

  async function show(result: CounterSaleResult): Promise<void> {
    if (result.kind === 'plan-changed') {
      await queries.invalidateQueries({ queryKey: PROFILES_KEY });
      throw new ExplainedError(t('planChanged'));
    }
    if (result.kind === 'cut-off') {
      if (result.problem) throw new ExplainedError(t(`vouchers:problems.${result.problem}`));
      throw result.stoppedBy ?? new ExplainedError(t('vouchers:summary.lost'));
    }
    setTender('cash');
    if (atCounter.current) go.push(`ticket/${result.saleId}`, { justSold: 'yes' });
    atCounter.current = false;
  }

  async function sell(offer: Offer): Promise<void> {
    if (!(await mayIssue(offer))) return;
    const recentBoard = Math.abs(Date.now() - board.dataUpdatedAt) < BOARD_KEEPS_MS ? board.data : undefined;
    await show(await sellVoucher(target, offer, { tender, recentBoard }));
  }

  const { start, busy, error } = useAction(async (id: string, work: () => Promise<unknown>) => {
    if (!atCounter.current) return;
    setSubject(id);
    await work();
  });
  return {
    tender,
    setTender,
    sell: (offer) => start(offer.key, () => sell(offer)),
    finish: (saleId) => start(saleId, async () => show(await finishCounterSale(target, saleId))),
    cancel: (saleId) => start(saleId, () => cancelCounterSale(target, saleId)),
    busyWith: busy ? subject : undefined,
    error,
    sheet: noPassword.sheet,
  };
}
