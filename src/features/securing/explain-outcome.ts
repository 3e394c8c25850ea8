import { t } from 'i18next';
import type { SecuringOutcome } from '@/hotspot/securing/secure-connection';
import { ExplainedError } from '@/ui/feedback/error-text';

export function throwUnlessDone(outcome: SecuringOutcome, username: string): void {
  if ('port' in outcome) throw new ExplainedError(t(`securing:${outcome.kind}`, { port: outcome.port }));
  if (outcome.kind !== 'done') throw new ExplainedError(t('securing:administrator.notOne', { username }));
}
