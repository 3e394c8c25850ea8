import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MOST_MATCHES } from '@/hotspot/check/name-index';
import { isDeletedProfile } from '@/hotspot/users/user-list';
import type { HotspotUser } from '@/routeros/menus/users';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { Text } from '@/ui/text';

/** A user, with the MAC address that led to it, or a name that only the phone's records have. */
export type Choice = (HotspotUser & { server?: string; device?: string }) | { name: string };

interface Props {
  title: string;
  choices: readonly Choice[];
  onChoose: (choice: Choice) => void;
}

export function MatchList({ title, choices, onChoose }: Props): ReactNode {
  const { t } = useTranslation('check');
  const shown = choices.slice(0, MOST_MATCHES);

  function details(choice: Choice): string {
    if (!('id' in choice)) return t('matches.gone');
    const { id, name, profile, server } = choice;
    const hasNamesake = shown.some((other) => other !== choice && other.name === name);
    const plan = isDeletedProfile(profile) ? t('deletedPlan') : profile;
    return [plan, server, hasNamesake && t('matches.id', { id })].filter(Boolean).join(' · ');
  }

  return (
    <>
      <Tile flush title={title} style={{ flexGrow: 0 }}>
        {shown.map((choice) => (
          <ListRow
            key={'id' in choice ? choice.id : choice.name}
            title={choice.name}
            subtitle={details(choice)}
            onPress={() => onChoose(choice)}
          />
        ))}
      </Tile>
      {choices.length > shown.length && <Text color="muted">{t('matches.more')}</Text>}
    </>
  );
}
