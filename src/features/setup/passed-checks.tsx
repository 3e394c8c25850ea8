import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouterQuery } from '@/connection/use-router-query';
import { passedChecks, type Finding } from '@/hotspot/setup/finding';
import { ifAvailable } from '@/routeros/menus/menu';
import { packages } from '@/routeros/menus/packages';
import { Tile } from '@/ui/layout/tile';
import { StepLine } from './step-list';

export function PassedChecks({ findings }: { findings: readonly Finding[] }): ReactNode {
  const { t } = useTranslation('setup');
  const passed = passedChecks(findings);
  // A minimal server has nothing to find, which is not the same as passing.
  const { data: isRouter } = useRouterQuery({
    key: ['has-packages'],
    read: async (run) => (await ifAvailable(packages.list(run))) !== undefined,
    freshSeconds: Infinity,
  });
  if (!isRouter || passed.length === 0) return null;
  return (
    <Tile title={t('passed.title')} style={{ flexGrow: 0 }}>
      {passed.map((check) => (
        <StepLine key={check} icon="check-bold" text={t(`passed.${check}`)} />
      ))}
    </Tile>
  );
}
