import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText } from '@/platform/clipboard';
import { Button, type Action } from '@/ui/controls/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

interface Props extends Pick<Action, 'kind'> {
  commands: readonly string[];
}

export function CopyCommands({ commands, kind }: Props): ReactNode {
  const { t } = useTranslation('connectionTest');
  const [copied, setCopied] = useState<boolean>();
  return (
    <Column grow gap="sm" aria-live="polite">
      {copied === false && (
        <Text kind="small" color="danger">
          {t('commands.copyFailed')}
        </Text>
      )}
      <Button
        kind={kind}
        icon={copied ? 'check' : 'content-copy'}
        label={t(copied ? 'commands.copied' : 'commands.copy')}
        onPress={() => void copyText(commands.join('\n')).then(setCopied)}
      />
    </Column>
  );
}
