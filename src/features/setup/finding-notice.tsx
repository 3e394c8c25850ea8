import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stopsHotspot, type Finding } from '@/hotspot/setup/finding';
import type { Action } from '@/ui/controls/button';
import { CopyButton } from '@/ui/controls/copy-button';
import { Notice } from '@/ui/feedback/notice';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { CodeBlock } from '@/ui/text/code-block';
import { ChangeSheet } from './change-sheet';

/** The app makes the fix where it can, and otherwise gives the commands, which need no open router. */
export function FixSheet({ finding, onClose }: { finding: Finding; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['setup', 'connectionTest']);
  const { trouble, change, commands } = finding;
  const { title, text, fix } = t(`troubles.${trouble}`, { returnObjects: true });
  if (change) return <ChangeSheet change={change} title={title} text={`${text} ${fix}`} onClose={onClose} />;
  return (
    <Sheet title={title} onClose={onClose} footer={<CopyButton kind="primary" lines={commands} />}>
      <Text>{t('connectionTest:commands.where')}</Text>
      <CodeBlock lines={commands} />
      <Text>{fix}</Text>
    </Sheet>
  );
}

interface Props {
  finding: Finding;
  /** After the fix. */
  actions?: readonly Action[];
}

export function FindingNotice({ finding, actions = [] }: Props): ReactNode {
  const { t } = useTranslation('setup');
  const [fixing, setFixing] = useState<Finding>();
  const { trouble, change } = finding;
  return (
    <>
      <Notice
        tone={stopsHotspot(finding) || trouble === 'flagged' ? 'danger' : 'warning'}
        title={t(`troubles.${trouble}.title`)}
        text={t(`troubles.${trouble}.text`)}
        actions={[{ label: t(change ? 'fix' : 'howToFix'), onPress: () => setFixing(finding) }, ...actions]}
      />
      {fixing && <FixSheet finding={fixing} onClose={() => setFixing(undefined)} />}
    </>
  );
}
