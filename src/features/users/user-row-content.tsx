import { createContext, memo, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isMember } from '@/hotspot/comment/member';
import type { ListedUser } from '@/hotspot/users/user-list';
import { Cells, ColumnTitles } from '@/ui/layout/columns';
import { Text } from '@/ui/text';
import { space, TARGET } from '@/ui/theme';
import { StatusBadge } from './status-badge';
import type { RowWords } from './use-row-words';

type Shown = Pick<ListedUser, 'user' | 'status'> & RowWords;

/** A search key gives every row another user. This takes it past the row's frame, to the few parts that change. */
export const ShownUser = createContext<Shown | undefined>(undefined);

export function useShownUser(): Shown {
  const shown = use(ShownUser);
  if (!shown) throw new Error('Not inside a user row');
  return shown;
}

function Name(): ReactNode {
  return (
    <Text kind="strong" style={styles.shrinks}>
      {useShownUser().user.name}
    </Text>
  );
}

function Status(): ReactNode {
  const { user, status } = useShownUser();
  return status && <StatusBadge status={status} disabled={user.disabled} member={isMember(user)} />;
}

function Details(): ReactNode {
  const { profile, usage, comment } = useShownUser();
  return (
    <>
      <Usage profile={profile} usage={usage} />
      {comment ? (
        <Text kind="small" color="muted" numberOfLines={2}>
          {comment}
        </Text>
      ) : null}
    </>
  );
}

/** The vouchers of a batch mostly agree in this line, so a reused row can keep it. */
const Usage = memo(function Usage({ profile, usage }: Pick<RowWords, 'profile' | 'usage'>): ReactNode {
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

export function UserLines(): ReactNode {
  return (
    <>
      <View style={styles.line}>
        <Name />
        <Status />
      </View>
      <Details />
    </>
  );
}

const COLUMNS = { name: 3, profile: 3, used: 2, limit: 2.5, comment: 6, status: 3 };

export function UserCells(): ReactNode {
  const { profile, used, limit, comment } = useShownUser();
  return (
    <Cells shares={COLUMNS} cells={{ name: <Name />, profile, used, limit, comment, status: <Status /> }} />
  );
}

export function UserTitles(): ReactNode {
  const { t } = useTranslation('users');
  return <ColumnTitles shares={COLUMNS} titleOf={(column) => t(`columns.${column}`)} end={TARGET} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  shrinks: { flexShrink: 1 },
});
