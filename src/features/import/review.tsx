import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadOnlyNotice } from '@/connection/use-access';
import { Chips } from '@/ui/controls/chips';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { Select } from '@/ui/forms/select';
import { Column, Grid } from '@/ui/layout';
import { Figure } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { LongList } from '@/ui/lists/long-list';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { ImportRow } from './import-row';
import { rowGroups, type RowGroup } from './row-groups';
import type { Reviewed } from './use-import';

/** With more missing profiles than this, the file's column holds something else. */
const MOST_PROFILE_CHOICES = 20;

interface Props {
  reviewed: Reviewed;
  onChoose: (missing: string, profile: string) => void;
}

/** Every row of the file: what will happen to it, and afterwards what did. */
export function Review({ reviewed, onChoose }: Props): ReactNode {
  const { t } = useTranslation('transfer');
  const { preview, result } = reviewed;
  const groups = useMemo(() => rowGroups({ preview, result }), [preview, result]);
  const [chosen, setChosen] = useState<{ name: RowGroup['name']; of: RowGroup[] }>();
  const shown = (chosen?.of === groups && groups.find(({ name }) => name === chosen.name)) || groups[0];
  const countOf = (wanted: RowGroup['name']): number =>
    groups.find(({ name }) => name === wanted)?.rows.length ?? 0;
  const [open, unconfirmed] = [countOf('notAdded'), countOf('unconfirmed')];

  const header = (
    <Column style={{ padding: space.md }}>
      <ReadOnlyNotice />
      <ErrorNotice error={result?.stoppedBy} />
      {unconfirmed > 0 ? (
        <Notice tone="warning" title={t('unconfirmed', { count: unconfirmed })} text={t('unconfirmedText')} />
      ) : result ? (
        <Notice
          tone={open > 0 ? 'warning' : 'good'}
          title={t('added', { count: countOf('added') })}
          text={open > 0 ? t('notAdded', { count: open }) : undefined}
        />
      ) : (
        <Summary reviewed={reviewed} onChoose={onChoose} />
      )}
      <Chips
        label={t('show')}
        options={groups.map(({ name, rows }) => ({
          value: name,
          label: t(`groups.${name}`, { total: rows.length }),
        }))}
        selected={shown ? [shown.name] : []}
        onPress={(name) => setChosen({ name, of: groups })}
      />
    </Column>
  );
  return (
    <LongList
      data={shown?.rows}
      keyExtractor={({ line }) => String(line)}
      renderItem={({ item }) => <ImportRow row={item} />}
      ListHeaderComponent={header}
    />
  );
}

function Summary({ reviewed, onChoose }: Props): ReactNode {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const { fileName, file, survey, preview, choices } = reviewed;
  const options = [
    ...survey.profiles.map(({ name }) => ({ value: name, label: name })),
    { value: '', label: t('leaveOut') },
  ];
  return (
    <Grid cellWidth={300}>
      <Tile title={fileName}>
        <Grid cellWidth={110}>
          <Figure label={t('ready')} value={format.number(preview.ready.length)} />
          <Figure label={t('leftOut')} value={format.number(preview.leftOut.length)} />
        </Grid>
        {file.ignoredColumns.length > 0 && (
          <Text kind="small" color="muted">
            {t('ignored', { columns: file.ignoredColumns.join(', ') })}
          </Text>
        )}
      </Tile>
      {file.guessedWord !== undefined && (
        <Notice
          tone="warning"
          title={t('guessed.title', { word: file.guessedWord })}
          text={t('guessed.text')}
        />
      )}
      {[...preview.missingProfiles].slice(0, MOST_PROFILE_CHOICES).map(([profile, count]) => (
        <Select
          key={profile}
          label={profile ? t('profileFor', { profile }) : t('profileForNone')}
          hint={t('profileHint', { count })}
          options={options}
          value={choices.get(profile)}
          onChange={(chosen) => onChoose(profile, chosen)}
        />
      ))}
    </Grid>
  );
}
