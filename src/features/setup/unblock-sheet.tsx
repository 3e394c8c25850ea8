import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finding, Trouble } from '@/hotspot/setup/finding';
import { allowHotspot, installHotspot, type Unblocking } from '@/hotspot/setup/unblock';
import { Notice } from '@/ui/feedback/notice';
import { useAction } from '@/ui/hooks/use-action';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { Text } from '@/ui/text';
import { Commands, StepLine } from './step-list';
import { SETUP_KEY } from './use-findings';
import { useRights } from './use-rights';

const MODE = { way: 'mode', rights: ['write', 'policy'], unblock: allowHotspot } as const;
const PACKAGE = { way: 'package', rights: ['write', 'reboot'], unblock: installHotspot } as const;

export const UNBLOCKINGS: Partial<Record<Trouble, typeof MODE | typeof PACKAGE>> = {
  'hotspot-blocked': MODE,
  'scheduler-blocked': MODE,
  'no-package': PACKAGE,
};

const RESTART_POLL_MS = 2000;

/** Walks through a fix that ends in a restart. It goes with its finding, once the router is back without it. */
export function UnblockSheet({ finding, onClose }: { finding: Finding; onClose: () => void }): ReactNode {
  const { t } = useTranslation('setup');
  const { way, rights, unblock } = UNBLOCKINGS[finding.trouble] ?? MODE;
  const { runWith, sheet } = useRights();
  const [state, setState] = useState<Unblocking | 'sent'>();
  const queries = useQueryClient();
  useEffect(() => {
    if (state !== 'restarting') return undefined;
    const look = (): void =>
      void queries.invalidateQueries({ queryKey: SETUP_KEY }, { cancelRefetch: false });
    const timer = setInterval(look, RESTART_POLL_MS);
    return () => clearInterval(timer);
  }, [state, queries]);

  const work = useAction(async () => {
    const run = await runWith(rights);
    if (!run) return;
    setState('sent');
    setState(await unblock(run));
  });

  if (sheet) return sheet;
  return (
    <WorkSheet
      title={t(`troubles.${finding.trouble}.title`)}
      work={work}
      button={{ kind: 'primary', label: t(`unblock.${way}.start`) }}
      onClose={onClose}
    >
      {state === 'sent'
        ? work.busy && <Notice tone="warning" title={t(`unblock.${way}.now`)} />
        : state && <Notice tone={state === 'restarting' ? 'info' : 'danger'} title={t(`unblock.${state}`)} />}
      <Text>{t(`unblock.${way}.why`)}</Text>
      {way === 'mode' &&
        ([1, 2, 3] as const).map((number) => (
          <StepLine key={number} icon={`numeric-${number}-circle`} text={t(`unblock.mode.step${number}`)} />
        ))}
      <Commands lines={finding.commands} />
    </WorkSheet>
  );
}
