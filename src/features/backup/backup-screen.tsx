import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { routers } from '@/storage/tables/routers';
import { Chips } from '@/ui/controls/chips';
import { useRecords } from '@/ui/hooks/stored';
import { useNoScreenshots } from '@/ui/hooks/use-no-screenshots';
import { MakeScreen } from './make-screen';
import { OpenScreen } from './open-screen';

const MODES = ['make', 'restore'] as const;

export function BackupScreen(): ReactNode {
  const { t } = useTranslation('backup');
  useNoScreenshots();
  const hasRouters = useRecords(routers).length > 0;
  const [mode, setMode] = useState<(typeof MODES)[number]>(hasRouters ? 'make' : 'restore');
  const options = MODES.map((value) => ({ value, label: t(`modes.${value}`) }));
  const modes = <Chips label={t('modes.label')} options={options} selected={[mode]} onPress={setMode} />;
  return mode === 'make' ? <MakeScreen modes={modes} /> : <OpenScreen modes={modes} />;
}
