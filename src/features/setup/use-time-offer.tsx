import { useState, type ReactNode } from 'react';
import type { Finding } from '@/hotspot/setup/finding';
import { useCurrent } from '@/ui/hooks/use-current';
import { FixSheet } from './finding-notice';
import { useFindings } from './use-findings';

interface TimeOffer {
  /** Calls `leave`: at once, or when the operator has answered the offer. */
  afterSave: () => void;
  sheet: ReactNode;
}

/** Offers time servers once a plan that needs the clock is saved. The router is asked while the form is filled in. */
export function useTimeOffer(needsClock: boolean, leave: () => void): TimeOffer {
  const query = useCurrent(useFindings('time', { enabled: needsClock }));
  const [offer, setOffer] = useState<Finding>();
  async function afterSave(): Promise<void> {
    const { data, refetch } = query();
    const [finding] = needsClock ? (data ?? (await refetch({ cancelRefetch: false })).data ?? []) : [];
    if (finding) setOffer(finding);
    else leave();
  }
  const close = (): void => {
    setOffer(undefined);
    leave();
  };
  return { afterSave: () => void afterSave(), sheet: offer && <FixSheet finding={offer} onClose={close} /> };
}
