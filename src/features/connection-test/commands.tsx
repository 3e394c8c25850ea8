import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Remedy } from '@/routeros/connection-test/remedies';
import { Button } from '@/ui/controls/button';
import { CopyButton } from '@/ui/controls/copy-button';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { CodeBlock } from '@/ui/text/code-block';

/** Opens the commands that fix a problem on the router. Shows nothing when there are none. */
export function CommandsButton({ remedies }: { remedies: readonly Remedy[] }): ReactNode {
  const { t } = useTranslation('connectionTest');
  const [open, setOpen] = useState(false);
  if (remedies.length === 0) return null;
  return (
    <>
      <Button icon="console-line" label={t('commands.show')} onPress={() => setOpen(true)} />
      {open && <CommandsSheet remedies={remedies} onClose={() => setOpen(false)} />}
    </>
  );
}

function CommandsSheet({ remedies, onClose }: { remedies: readonly Remedy[]; onClose(): void }): ReactNode {
  const { t } = useTranslation('connectionTest');
  return (
    <Sheet
      title={t('commands.title')}
      onClose={onClose}
      footer={<CopyButton kind="primary" lines={remedies.flatMap(({ commands }) => commands)} />}
    >
      <Text>{t('commands.where')}</Text>
      {remedies.map(({ purpose, commands }) => (
        <Column key={purpose} gap="sm">
          <Text kind="heading">{t(`commands.${purpose}.title`)}</Text>
          <CodeBlock lines={commands} />
          <Text kind="small" color="muted">
            {t(`commands.${purpose}.text`)}
          </Text>
        </Column>
      ))}
    </Sheet>
  );
}
