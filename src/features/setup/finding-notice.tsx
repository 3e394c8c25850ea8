import { router as navigation } from 'expo-router';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionContext } from '@/connection/connection';
import { needsSetUp, stopsHotspot, type Finding } from '@/hotspot/setup/finding';
import type { Action } from '@/ui/controls/button';
import { CopyButton } from '@/ui/controls/copy-button';
import { Notice } from '@/ui/feedback/notice';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { CodeBlock } from '@/ui/text/code-block';
import { ChangeSheet } from './change-sheet';
import { UNBLOCKINGS, UnblockSheet } from './unblock-sheet';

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
  /** Shown by Set up hotspot itself, which it then does not lead to. */
  inSetUp?: boolean;
}

export function FindingNotice({ finding, actions = [], inSetUp }: Props): ReactNode {
  const { t } = useTranslation('setup');
  const routerId = useContext(ConnectionContext)?.router.id;
  const [fixing, setFixing] = useState<Finding>();
  const { trouble, change, commands } = finding;
  const { title, text, fix } = t(`troubles.${trouble}`, { returnObjects: true });
  const Fix = routerId && trouble in UNBLOCKINGS ? UnblockSheet : FixSheet;
  const offers: Action[] = [];
  if (routerId && needsSetUp(finding) && !inSetUp) {
    const onPress = (): void => navigation.push(`/router/${routerId}/new-hotspot`);
    offers.push({ kind: 'primary', label: t('jobs.hotspot'), onPress });
  } else if (commands.length > 0) {
    offers.push({
      label: t(change || Fix === UnblockSheet ? 'fix' : 'howToFix'),
      onPress: () => setFixing(finding),
    });
  }
  return (
    <>
      <Notice
        tone={stopsHotspot(finding) || trouble === 'flagged' ? 'danger' : 'warning'}
        title={title}
        text={offers.length > 0 ? text : `${text} ${fix}`}
        actions={[...offers, ...actions]}
      />
      {fixing && <Fix finding={fixing} onClose={() => setFixing(undefined)} />}
    </>
  );
}
