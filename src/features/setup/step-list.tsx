import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Change } from '@/hotspot/setup/change';
import { Button } from '@/ui/controls/button';
import { CopyButton } from '@/ui/controls/copy-button';
import { Icon, type IconName } from '@/ui/controls/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { CodeBlock } from '@/ui/text/code-block';

interface LineProps {
  text: string;
  detail?: string;
  icon?: IconName;
}

export function StepLine({ text, detail, icon = 'wrench-outline' }: LineProps): ReactNode {
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Icon name={icon} color="accent" size={22} />
      <Column gap="xs" style={{ flex: 1 }}>
        <Text>{text}</Text>
        {detail ? (
          <Text kind="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

/** One line for each purpose, however many rows serve it. */
export function StepList({ change: { steps, undoes } }: { change: Change }): ReactNode {
  const { t } = useTranslation('setup');
  return [...new Set(steps.map(({ purpose }) => purpose))].map((purpose) => {
    const subjects = steps.filter((step) => step.purpose === purpose).map(({ subject }) => subject);
    return (
      <StepLine
        key={purpose}
        icon={undoes ? 'undo' : undefined}
        text={t(`steps.${purpose}.${undoes ? 'undo' : 'do'}`)}
        detail={[...new Set(subjects)].join(', ')}
      />
    );
  });
}

export function Commands({ lines }: { lines: string[] }): ReactNode {
  const { t } = useTranslation('connectionTest');
  const [shown, setShown] = useState(false);
  if (lines.length === 0) return null;
  if (!shown)
    return (
      <Button kind="quiet" icon="console-line" label={t('commands.show')} onPress={() => setShown(true)} />
    );
  return (
    <>
      <CodeBlock lines={lines} />
      <CopyButton lines={lines} />
    </>
  );
}
