import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { useRouterQuery } from '@/connection/use-router-query';
import { plainText, searchForm } from '@/hotspot/input/typed-text';
import { readCandidates, type Candidate } from '@/hotspot/members/joining/adoption';
import { kindsOf } from '@/hotspot/members/roster';
import { Button } from '@/ui/controls/button';
import { Chip, Chips } from '@/ui/controls/chips';
import { Icon } from '@/ui/controls/icon';
import { EmptyState } from '@/ui/feedback/states';
import { ListRow } from '@/ui/lists/list-row';
import { ListTools, NothingMatches } from '@/ui/lists/list-tools';
import { LongList } from '@/ui/lists/long-list';
import { MEMBERS_KEY, useOffer, useOutlook } from '../use-members';
import { AdoptPreview } from './adopt-preview';

export function AdoptScreen(): ReactNode {
  const { t } = useTranslation(['members', 'users']);
  const offer = useOffer();
  const outlook = useOutlook();
  const kinds = offer.data ? kindsOf(offer.data) : [];
  const [picked, setPicked] = useState<ReadonlyMap<string, Candidate>>(new Map());
  const [previewing, setPreviewing] = useState(false);
  const [search, setSearch] = useState('');
  const [chosenKind, setKind] = useState<Candidate['kind']>();
  // Homes first: a hotspot's list is mostly cards.
  const kind = chosenKind ?? kinds.at(-1);
  const query = useRouterQuery({
    key: [...MEMBERS_KEY, 'candidates', kind],
    read: (run) => readCandidates(run, kind ?? 'hotspot'),
    enabled: kind !== undefined && !previewing,
    freshSeconds: 60,
    structuralSharing: false,
  });
  const shown = useMemo(() => {
    const wanted = plainText(search);
    return query.data?.filter(({ login }) =>
      searchForm(`${login.name}\n${login.profile}\n${login.comment}`).includes(wanted),
    );
  }, [query.data, search]);
  if (previewing && outlook)
    return <AdoptPreview candidates={picked} today={outlook.today} onBack={() => setPreviewing(false)} />;

  const keyOf = (candidate: Candidate): string => candidate.kind + candidate.login.id;
  const isPicked = (candidate: Candidate): boolean => picked.has(keyOf(candidate));
  function toggle(some: readonly Candidate[]): void {
    const next = new Map(picked);
    const clears = some.every(isPicked);
    for (const candidate of some) {
      if (clears) next.delete(keyOf(candidate));
      else next.set(keyOf(candidate), candidate);
    }
    setPicked(next);
  }
  return (
    <RouterScreen
      list
      title={t('adopt.title')}
      footer={
        <Button
          grow
          kind="primary"
          label={t('adopt.next', { total: picked.size })}
          disabled={picked.size === 0 || !outlook}
          onPress={() => setPreviewing(true)}
        />
      }
    >
      <ListTools wrapChips search={search} onSearch={setSearch}>
        <Chips
          label={t('show')}
          options={kinds.length > 1 ? kinds.map((value) => ({ value, label: t(`kinds.${value}`) })) : []}
          selected={[kind]}
          onPress={setKind}
        >
          <Chip icon="check-all" label={t('users:selection.all')} onPress={() => toggle(shown ?? [])} />
        </Chips>
      </ListTools>
      <QueryView<unknown> query={offer.data ? query : offer}>
        {() => (
          <LongList
            data={shown}
            extraData={picked}
            keyExtractor={keyOf}
            renderItem={({ item }) => (
              <ListRow
                title={item.login.name}
                subtitle={[item.login.profile, item.login.comment].filter(Boolean).join(' · ')}
                checked={isPicked(item)}
                trailing={
                  <Icon name={isPicked(item) ? 'checkbox-marked' : 'checkbox-blank-outline'} color="accent" />
                }
                onPress={() => toggle([item])}
              />
            )}
            ListEmptyComponent={
              search ? (
                <NothingMatches onClear={() => setSearch('')} />
              ) : (
                <EmptyState icon="account-check-outline" title={t('adopt.none')} />
              )
            }
            keyboardShouldPersistTaps="handled"
          />
        )}
      </QueryView>
    </RouterScreen>
  );
}
