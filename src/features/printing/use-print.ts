import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useGo } from '@/connection/connection';
import type { Card } from '@/hotspot/printing/card';
import type { Slip } from '@/hotspot/printing/receipt';
import type { UserRef } from '@/hotspot/users/change-users';

/** Vouchers that the router has confirmed, users for the Print screen to read, or another kind of receipt. */
export type PrintJob = { vouchers: readonly Card[] } | { users: readonly UserRef[] } | { slip: Slip };

// Codes must stay out of addresses. Each open router has its own cache, so a job goes with its router.
const jobs = new WeakMap<QueryClient, PrintJob>();

/** Opens the Print screen. */
export function usePrint(): (job: PrintJob) => void {
  const queries = useQueryClient();
  const go = useGo();
  return (job) => {
    jobs.set(queries, job);
    go.push('print');
  };
}

/** Undefined after a reload. */
export function usePrintJob(): PrintJob | undefined {
  const queries = useQueryClient();
  return useState(() => jobs.get(queries))[0];
}
