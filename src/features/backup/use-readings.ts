import { useState } from 'react';
import type { Snapshot } from '@/hotspot/backup/snapshot';
import { takeSnapshot } from '@/hotspot/backup/take-snapshot';
import { useRouterVisit } from './use-router-visit';

export interface Reading {
  busy?: boolean;
  error?: unknown;
  snapshot?: Snapshot;
}

interface Readings {
  byRouter: Partial<Record<string, Reading>>;
  read(routerId: string, typedPassword?: string): Promise<Reading>;
}

export function useReadings(): Readings {
  const visit = useRouterVisit();
  const [byRouter, setByRouter] = useState<Readings['byRouter']>({});
  return {
    byRouter,
    async read(routerId, typedPassword) {
      const note = (reading: Reading): Reading => {
        setByRouter((all) => ({ ...all, [routerId]: reading }));
        return reading;
      };
      note({ busy: true });
      return visit(routerId, takeSnapshot, typedPassword).then(
        (snapshot) => note({ snapshot }),
        (error: unknown) => note({ error }),
      );
    },
  };
}
