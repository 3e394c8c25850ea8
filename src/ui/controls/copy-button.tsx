import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText } from '@/platform/clipboard';
import { Column } from '../layout';
import { Text } from '../text';
import { Button, type Action } from './button';

interface Props extends Pick<Action, 'kind'> {
  lines: readonly string[];
  /** "Copy commands" when left out. */
  label?: string;
}

export function CopyButton({ lines, label, kind }: Props): ReactNode {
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
        label={copied ? t('commands.copied') : (label ?? t('commands.copy'))}
        onPress={() => void copyText(lines.join('\n')).then(setCopied)}
      />
    </Column>
  );
}
