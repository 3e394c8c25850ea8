import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { splitComment } from '@/hotspot/stamp';
import { isDeletedProfile, type ListedUser } from '@/hotspot/users/user-list';
import { EXPIRED_MARK } from '@/hotspot/voucher-status';
import type { HotspotUser } from '@/routeros/menus/users';
import { IconButton } from '@/ui/button';
import { Cells, ColumnTitles } from '@/ui/columns';
import { useFormat } from '@/ui/format/use-format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, TARGET, themedStyles } from '@/ui/theme';
import { StatusBadge } from './status-badge';
import { SwipeToDelete } from './swipe-to-delete';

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
}

export const UserRow = memo(function UserRow({ entry, wide, selected, actions }: Props): ReactNode {
  const { t } = useTranslation('users');
  const styles = useStyles();
  const { user } = entry;
  const selecting = selected !== undefined;
  const { remove } = actions;
  const onDelete = remove && !selecting ? () => remove(user) : undefined;
  return (
    <SwipeToDelete testID={user.id} onDelete={onDelete}>
      {(wasSwipe) => (
        <View style={[styles.row, selected && styles.washed]}>
          <Pressable
            role={selecting ? 'checkbox' : 'button'}
            aria-checked={selected}
            onPress={() => wasSwipe() || (selecting ? actions.toggle : actions.open)(user)}
            onLongPress={() => wasSwipe() || actions.toggle(user)}
            style={({ pressed }) => [styles.body, pressed && styles.washed]}
          >
            {wide ? <UserCells entry={entry} /> : <Lines entry={entry} />}
            {selecting && (
              <View style={styles.end}>
                <Icon name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'} color="accent" />
              </View>
            )}
          </Pressable>
          {!selecting && (
            <View style={styles.end}>
              {onDelete && (
                <IconButton
                  icon="trash-can-outline"
                  label={t('deleteOne', { name: user.name })}
                  onPress={onDelete}
                />
              )}
            </View>
          )}
        </View>
      )}
    </SwipeToDelete>
  );
});

function useWords({ user, status }: ListedUser): Record<'profile' | 'used' | 'limit' | 'comment', string> {
  const { t } = useTranslation('users');
  const format = useFormat();
  const { note } = splitComment(user.comment);
  const until = status?.expiresAt && t('until', { time: format.wallTime(status.expiresAt) });
  const limits = [
    user.timeLimit > EXPIRED_MARK && format.duration(user.timeLimit),
    user.dataLimit > 0 && format.bytes(user.dataLimit),
  ];
  return {
    profile: isDeletedProfile(user.profile) ? t('deletedProfile') : user.profile,
    used: format.duration(status?.timeUsed ?? user.uptime),
    limit: limits.filter(Boolean).join(', '),
    comment: until ? [until, note].filter(Boolean).join(' · ') : user.comment,
  };
}

function Lines({ entry }: { entry: ListedUser }): ReactNode {
  const { t } = useTranslation('users');
  const styles = useStyles();
  const { profile, used, limit, comment } = useWords(entry);
  return (
    <View style={styles.lines}>
      <Row wrap style={styles.top}>
        <Text kind="strong" style={styles.shrinks}>
          {entry.user.name}
        </Text>
        {entry.status && <StatusBadge status={entry.status} disabled={entry.user.disabled} />}
      </Row>
      <Row wrap style={styles.top}>
        <Text kind="label" color="accent" style={styles.shrinks}>
          {profile}
        </Text>
        <Text kind="small" style={styles.shrinks}>
          {t(limit ? 'usedOfLimit' : 'used', { used, limit })}
        </Text>
      </Row>
      {comment ? (
        <Text kind="small" color="muted" numberOfLines={2}>
          {comment}
        </Text>
      ) : null}
    </View>
  );
}

const COLUMNS = { name: 3, profile: 3, used: 2, limit: 2.5, comment: 6, status: 3 };

function UserCells({ entry }: { entry: ListedUser }): ReactNode {
  const { user } = entry;
  const name = (
    <Text kind="strong" style={useStyles().shrinks}>
      {user.name}
    </Text>
  );
  const status = entry.status && <StatusBadge status={entry.status} disabled={user.disabled} />;
  return <Cells shares={COLUMNS} cells={{ ...useWords(entry), name, status }} />;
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
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingVertical: space.sm,
  },
  end: { width: TARGET, alignItems: 'center' },
  lines: { flex: 1, gap: 2 },
  top: { justifyContent: 'space-between', rowGap: 0 },
  shrinks: { flexShrink: 1 },
  washed: { backgroundColor: colors.wash },
}));
