import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useCounterMode } from '@/connection/counter-mode';
import { QueryView } from '@/connection/query-view';
import { useNewSales } from '@/connection/use-evidence';
import { useUsers } from '@/connection/use-users';
import type { AskingDevice } from '@/hotspot/check/device';
import { guessCode } from '@/hotspot/check/guess';
import type { Lookup } from '@/hotspot/check/lookup';
import type { TypedCode } from '@/hotspot/check/typed-code';
import { Notice } from '@/ui/feedback/notice';
import { Loading } from '@/ui/feedback/states';
import { FoundMembers, useFoundMembers } from '../members/member-links';
import { GoneCode, UnknownCode } from './gone-code';
import { MatchList, type Choice } from './match-list';
import { PickedUser } from './picked-user';
import { usePast, useUserIndex } from './use-records';
import { VoucherView } from './voucher-view';

interface Props {
  typed: TypedCode;
  lookup: UseQueryResult<Lookup>;
  /** The typing seems to be over. */
  finished: boolean;
  onChoose: (choice: Choice) => void;
  /** Searches for another code. */
  onCode: (code: string) => void;
}

/** The router's own answer where it has one, and otherwise the best guess from the lists on the phone. */
export function Search({ typed, lookup, finished, onChoose, onCode }: Props): ReactNode {
  const { t } = useTranslation('check');
  const { readings, device } = lookup.data ?? {};
  const newSales = useNewSales(readings?.length === 0 && finished);
  const found = useFoundMembers(typed.code, readings?.length === 0 && !device && finished);
  // A guess would show a cashier codes that nobody has paid for.
  const mayGuess = useCounterMode() === undefined;
  const index = useUserIndex();
  const { past, behind } = usePast();
  const guess = useMemo(
    () => (mayGuess && index && past ? guessCode(typed.code, index, past) : undefined),
    [mayGuess, typed, index, past],
  );
  const list = (users: Choice[], title = t('matches.title')): ReactNode => (
    <MatchList title={title} choices={users} onChoose={onChoose} />
  );
  const guessed: Choice[] =
    guess?.kind === 'matches' ? [...guess.users, ...guess.pastNames.map((name) => ({ name }))] : [];

  function guesses(): ReactNode {
    const only: Choice | undefined = guessed[0];
    if (guessed.length > 1) return list(guessed);
    // A sale that is still to be read may show that this very code existed.
    if (
      !guess ||
      !finished ||
      newSales.isLoading ||
      (!only && (behind || newSales.isFetching || found.isLoading))
    )
      return only ? list(guessed) : <Loading label={t('searching')} />;
    if (!only) {
      return (
        <>
          <UnknownCode salesUnread={newSales.isError || newSales.data?.kind === 'put-off'} />
          {guess.users.length > 0 && list(guess.users, t('matches.near'))}
        </>
      );
    }
    return (
      <>
        <Misread code={typed.code} name={only.name} />
        {'id' in only ? <PickedUser key={only.id} user={only} /> : <GoneCode name={only.name} />}
      </>
    );
  }

  function answer({ readings: named }: Lookup): ReactNode {
    const [only, ...others] = named;
    if (others.length > 0) {
      return list(named.map(({ user }) => ({ ...user, device: device?.macAddress })));
    }
    if (only) {
      return (
        <>
          {!device && <Misread code={typed.code} name={only.user.name} />}
          <VoucherView key={only.user.id} reading={only} device={device?.macAddress} />
        </>
      );
    }
    // Part of a code can be part of a phone number too.
    if (!device && found.members.length > 0 && (found.exact || guessed.length === 0))
      return <FoundMembers members={found.members} />;
    if (!device && !mayGuess)
      return finished && !found.isLoading ? (
        <GoneCode name={typed.code} />
      ) : (
        <Loading label={t('searching')} />
      );
    if (!device) return finished ? <WithAllUsers>{guesses()}</WithAllUsers> : guesses();
    if (!past || behind) return <Loading />;
    const name = device.codes[0] ?? (device.macAddress && past.lastCodeByDevice.get(device.macAddress));
    if (!name) return <Notice {...t('device.unknown', { returnObjects: true })} />;
    return (
      <Notice
        title={t('device.lastCode', { name })}
        actions={[{ label: t('device.check', { name }), onPress: () => onCode(name) }]}
      />
    );
  }

  // The phone's lists answer each keystroke, while the router is still being asked.
  if (!lookup.data && !lookup.error && guess?.kind === 'matches' && guess.users.length > 0)
    return list(guess.users);
  return (
    <>
      {device && <BlockedNotice device={device} />}
      <QueryView query={lookup}>{answer}</QueryView>
    </>
  );
}

/** Showing it starts a read of the whole table, unless a recent one is at hand. */
function WithAllUsers({ children }: { children: ReactNode }): ReactNode {
  return <QueryView query={useUsers()}>{() => children}</QueryView>;
}

function Misread({ code, name }: { code: string; name: string }): ReactNode {
  const { t } = useTranslation('check');
  return code === name ? null : (
    <Notice icon="spellcheck" title={t('closest.title', { name })} text={t('closest.text')} />
  );
}

function BlockedNotice({ device }: { device: AskingDevice }): ReactNode {
  const { t } = useTranslation('check');
  const go = useGo();
  if (!device.blocked) return null;
  const actions = [{ label: t('device.open'), onPress: () => go.push('devices') }];
  return <Notice tone="danger" title={t('device.blocked')} actions={actions} />;
}
