import { memo, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ListedUser } from '@/hotspot/users/user-list';
import type { HotspotUser } from '@/routeros/menus/users';
import { IconButton } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { useCurrent } from '@/ui/hooks/use-current';
import { space, TARGET, themedStyles } from '@/ui/theme';
import { SwipeToDelete } from './swipe-to-delete';
import type { RowWords } from './use-row-words';
import { ShownUser, UserCells, UserLines, useShownUser } from './user-row-content';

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

interface DeleteAsked {
  id: string;
  mounting: number;
}

export const UserRow = memo(function UserRow({ entry, words, ...frame }: Props): ReactNode {
  const { user, status } = entry;
  const [asked, setAsked] = useState<DeleteAsked>();
  // A closing sheet gives the focus back to this row. Reused for another user, the row would scroll the list to itself.
  const mounting = asked ? asked.mounting + Number(asked.id !== user.id) : 0;
  return (
    <ShownUser value={{ user, status, ...words(entry) }}>
      <Frame key={mounting} {...frame} user={useCurrent(user)} mounting={mounting} onAsk={setAsked} />
    </ShownUser>
  );
});

type FrameProps = Omit<Props, 'entry' | 'words'> & {
  user: () => HotspotUser;
  mounting: number;
  onAsk: (asked: DeleteAsked) => void;
};

const Frame = memo(function Frame({ user, wide, selected, actions, mounting, onAsk }: FrameProps): ReactNode {
  const styles = useStyles();
  const selecting = selected !== undefined;
  const { remove } = actions;
  function ask(): void {
    onAsk({ id: user().id, mounting });
    remove?.(user());
  }
  const onDelete = remove && !selecting ? ask : undefined;
  return (
    <SwipeToDelete onDelete={onDelete} style={[styles.row, selected && styles.washed]}>
      <Pressable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        onPress={() => (selecting ? actions.toggle : actions.open)(user())}
        onLongPress={() => actions.toggle(user())}
        style={({ pressed }) => [
          styles.body,
          wide && styles.inColumns,
          pressed && styles.washed,
          !onDelete && styles.withoutBin,
        ]}
      >
        {wide ? <UserCells /> : <UserLines />}
        {selecting && (
          <View style={styles.tick}>
            <Icon name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'} color="accent" />
          </View>
        )}
      </Pressable>
      {onDelete && <Bin onPress={onDelete} />}
    </SwipeToDelete>
  );
});

function Bin({ onPress }: { onPress: () => void }): ReactNode {
  return <IconButton icon="trash-can-outline" label={useShownUser().binLabel} onPress={onPress} />;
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
  inColumns: { flexDirection: 'row', alignItems: 'center' },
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
  washed: { backgroundColor: colors.wash },
}));
