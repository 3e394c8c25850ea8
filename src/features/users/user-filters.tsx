import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isDeletedProfile, type ListedUser, type UserFilter } from '@/hotspot/users/user-list';
import { groupBy } from '@/lib/group-by';
import { Chip, Chips, type Option } from '@/ui/controls/chips';
import { OptionSheet } from '@/ui/forms/select';
import { useBatchWords } from '../batch-runs/use-batch-words';

const KINDS = ['all', 'vouchers', 'unused', 'expired'] as const;
/** Mikhmon makes a batch for each quick print. Search finds the older ones by their comment. */
const MOST_BATCHES_OFFERED = 100;

interface Props extends Omit<UserFilter, 'search'> {
  entries: readonly ListedUser[];
  onChange: (change: Partial<UserFilter>) => void;
}

export function UserFilters({ kind, ...groups }: Props): ReactNode {
  const { t } = useTranslation('users');
  const { onChange } = groups;
  const chooseKind = useCallback((chosen: UserFilter['kind']) => onChange({ kind: chosen }), [onChange]);
  return (
    <Chips
      label={t('filter.kind')}
      options={KINDS.map((value) => ({ value, label: t(`filter.${value}`) }))}
      selected={[kind]}
      onPress={chooseKind}
    >
      <GroupChips {...groups} />
    </Chips>
  );
}

const GroupChips = memo(function GroupChips({
  entries,
  onChange,
  ...filter
}: Omit<Props, 'kind'>): ReactNode {
  const { t } = useTranslation('users');
  const batchWords = useBatchWords();
  const profileName = (name: string): string => (isDeletedProfile(name) ? t('deletedProfile') : name);

  const profileOptions = (): Option<string>[] =>
    [...groupBy(entries, ({ user }) => user.profile)]
      .filter(([name]) => name !== '')
      .map(([name, { length }]) => ({
        value: name,
        label: profileName(name),
        detail: t('count', { count: length }),
      }));
  const batchOptions = (): Option<string>[] =>
    [...groupBy(entries, ({ batchKey }) => batchKey)]
      .flatMap(([key, { length }]) => (key ? [{ key, count: length, madeAt: batchWords.madeAt(key) }] : []))
      .sort((a, b) => b.madeAt - a.madeAt)
      .slice(0, MOST_BATCHES_OFFERED)
      .map(({ key, count }) => ({
        value: key,
        label: key,
        detail: [t('count', { count }), ...batchWords.facts(key)].join(' · '),
      }));

  return (
    <>
      <ChoiceChip
        any={t('filter.anyProfile')}
        title={t('filter.profile')}
        value={filter.profile}
        nameOf={profileName}
        options={profileOptions}
        onChange={(profile) => onChange({ profile })}
      />
      <ChoiceChip
        any={t('filter.anyBatch')}
        title={t('filter.batch')}
        value={filter.batchKey}
        nameOf={String}
        options={batchOptions}
        onChange={(batchKey) => onChange({ batchKey })}
      />
    </>
  );
});

interface ChoiceProps {
  any: string;
  title: string;
  value: string | undefined;
  nameOf: (value: string) => string;
  /** Called on a tap, since it goes through every user. */
  options: () => Option<string>[];
  onChange: (value: string | undefined) => void;
}

function ChoiceChip({ any, title, value, nameOf, options, onChange }: ChoiceProps): ReactNode {
  const [offered, setOffered] = useState<Option<string | undefined>[]>();
  return (
    <>
      <Chip
        icon="chevron-down"
        label={value === undefined ? any : nameOf(value)}
        selected={value !== undefined}
        onPress={() => setOffered([{ value: undefined, label: any }, ...options()])}
      />
      {offered && (
        <OptionSheet
          label={title}
          options={offered}
          value={value}
          onChange={onChange}
          onClose={() => setOffered(undefined)}
        />
      )}
    </>
  );
}
