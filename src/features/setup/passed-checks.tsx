import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { passedChecks, type Finding } from '@/hotspot/setup/finding';
import { Tile } from '@/ui/layout/tile';
import { StepLine } from './step-list';

export function PassedChecks({ findings }: { findings: readonly Finding[] }): ReactNode {
  const { t } = useTranslation('setup');
  const passed = passedChecks(findings);
  if (passed.length === 0) return null;
  return (
    <Tile title={t('passed.title')} style={{ flexGrow: 0 }}>
      {passed.map((check) => (
        <StepLine key={check} icon="check-bold" text={t(`passed.${check}`)} />
      ))}
    </Tile>
  );
}
