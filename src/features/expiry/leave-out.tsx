import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HotspotUser } from '@/routeros/menus/users';
import { Button } from '@/ui/controls/button';
import { SearchField } from '@/ui/forms/search-field';
import { Toggle } from '@/ui/forms/toggle';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

/** There may be thousands, and a search finds the rest. */
const MOST_SHOWN = 20;

interface Props {
  users: readonly HotspotUser[];
  /** Their ids. */
  leftOut: ReadonlySet<string>;
  onChange: (leftOut: ReadonlySet<string>) => void;
}

export function LeaveOut({ users, leftOut, onChange }: Props): ReactNode {
  const { t } = useTranslation('expiry');
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  if (users.length === 0) return null;
  if (!open) return <Button label={t('leaveOut.open')} onPress={() => setOpen(true)} />;

  const wanted = search.trim().toLowerCase();
  const found = users.filter(({ name }) => name.toLowerCase().includes(wanted));
  const include = (id: string, included: boolean): void =>
    onChange(new Set(included ? [...leftOut].filter((other) => other !== id) : [...leftOut, id]));
  return (
    <Column gap="xs">
      <Text kind="small" color="muted">
        {t(users.length > MOST_SHOWN ? 'leaveOut.search' : 'leaveOut.text')}
      </Text>
      {users.length > MOST_SHOWN && <SearchField value={search} onChange={setSearch} />}
      {found.slice(0, MOST_SHOWN).map(({ id, name }) => (
        <Toggle
          key={id}
          label={name}
          value={!leftOut.has(id)}
          onChange={(included) => include(id, included)}
        />
      ))}
    </Column>
  );
}
