import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { ListedUser } from '@/hotspot/users/user-list';
import type { HotspotUser } from '@/routeros/menus/users';
import { IconButton } from '@/ui/button';
import { Cells, ColumnTitles } from '@/ui/columns';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space, TARGET, themedStyles } from '@/ui/theme';
import { StatusBadge } from './status-badge';
import { SwipeToDelete } from './swipe-to-delete';
import type { RowWords } from './use-row-words';

export interface RowActions {
  open: (user: HotspotUser) => void;
  toggle: (user: HotspotUser) => void;
  /** Undefined where the account may not. */
  remove: ((user: HotspotUser) => void) | undefined;
}

interface Props {
  entry: ListedUser;
  wide: boolean;
  /** Undefined unless users are being selected. */
  selected: boolean | undefined;
  actions: RowActions;
  words: (entry: ListedUser) => RowWords;
}

export const UserRow = memo(function UserRow({ entry, wide, selected, actions, words }: Props): ReactNode {
  const styles = useStyles();
  const { user } = entry;
  const selecting = selected !== undefined;
  const { remove } = actions;
  const onDelete = remove && !selecting ? () => remove(user) : undefined;
  const said = words(entry);
  return (
    <SwipeToDelete onDelete={onDelete} style={[styles.row, selected && styles.washed]}>
      <Pressable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        onPress={() => (selecting ? actions.toggle : actions.open)(user)}
        onLongPress={() => actions.toggle(user)}
        style={({ pressed }) => [styles.body, pressed && styles.washed, !onDelete && styles.withoutBin]}
      >
        {wide ? <UserCells entry={entry} said={said} /> : <Lines entry={entry} said={said} />}
        {selecting && (
          <View style={styles.tick}>
            <Icon name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'} color="accent" />
          </View>
        )}
      </Pressable>
      {onDelete && <IconButton icon="trash-can-outline" label={said.remove} onPress={onDelete} />}
    </SwipeToDelete>
  );
});

interface Content {
  entry: ListedUser;
  said: RowWords;
}

function Lines({ entry: { user, status }, said }: Content): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.line}>
        <Text kind="strong" style={styles.shrinks}>
          {user.name}
        </Text>
        {status && <StatusBadge status={status} disabled={user.disabled} />}
      </View>
      <Usage profile={said.profile} usage={said.usage} />
      {said.comment ? (
        <Text kind="small" color="muted" numberOfLines={2}>
          {said.comment}
        </Text>
      ) : null}
    </>
  );
}

/** The vouchers of a batch mostly agree in this line, so a reused row can keep it. */
const Usage = memo(function Usage({ profile, usage }: Pick<RowWords, 'profile' | 'usage'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text kind="label" color="accent" style={styles.shrinks}>
        {profile}
      </Text>
      <Text kind="small" style={styles.shrinks}>
        {usage}
      </Text>
    </View>
  );
});

const COLUMNS = { name: 3, profile: 3, used: 2, limit: 2.5, comment: 6, status: 3 };

function UserCells({ entry, said }: Content): ReactNode {
  const { user } = entry;
  const name = (
    <Text kind="strong" style={useStyles().shrinks}>
      {user.name}
    </Text>
  );
  const status = entry.status && <StatusBadge status={entry.status} disabled={user.disabled} />;
  return <Cells<keyof typeof COLUMNS> shares={COLUMNS} cells={{ ...said, name, status }} />;
}

export function UserTitles(): ReactNode {
  const { t } = useTranslation('users');
  return <ColumnTitles shares={COLUMNS} titleOf={(column) => t(`columns.${column}`)} end={TARGET} />;
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  body: {
    flex: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    gap: 2,
    paddingStart: space.lg,
    paddingVertical: space.sm,
  },
  withoutBin: { paddingEnd: TARGET },
  tick: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    width: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  shrinks: { flexShrink: 1 },
  washed: { backgroundColor: colors.wash },
}));
