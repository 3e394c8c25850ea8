import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

const SHOWN_AT_FIRST = 12;

/** One run of text, since there may be thousands. */
export function UserNames({ users }: { users: readonly { name: string }[] }): ReactNode {
  const { t } = useTranslation('expiry');
  const [all, setAll] = useState(false);
  const shown = all ? users : users.slice(0, SHOWN_AT_FIRST);
  return (
    <Column gap="xs">
      <Text kind="label" selectable>
        {shown.map(({ name }) => name).join(', ')}
      </Text>
      {shown.length < users.length && (
        <Button kind="quiet" label={t('showAll', { total: users.length })} onPress={() => setAll(true)} />
      )}
    </Column>
  );
}
