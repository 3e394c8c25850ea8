import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LogEntry } from '@/routeros/menus/log';
import { Button } from '@/ui/controls/button';
import { usePullToRefresh } from '@/ui/hooks/use-pull-to-refresh';
import { LongList, type LongListRef } from '@/ui/lists/long-list';
import { space } from '@/ui/theme';
import { LogRow } from './log-row';

interface Props {
  /** Newest first. */
  entries: readonly LogEntry[];
  empty: ReactElement;
  onRefresh: () => Promise<unknown>;
}

const NEAR_TOP = 8;

/** New entries come in at the top, but wait behind a button while someone is reading further down. */
export function LogList({ entries, empty, onRefresh }: Props): ReactNode {
  const { t } = useTranslation('logs');
  const list = useRef<LongListRef>(null);
  const [held, setHeld] = useState<readonly LogEntry[]>();
  const showNewest = (): void => {
    setHeld(undefined);
    list.current?.scrollToTop();
  };
  return (
    <View style={styles.fill}>
      <LongList
        ref={list}
        tabIndex={0}
        data={held ?? entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LogRow entry={item} />}
        ListEmptyComponent={empty}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        onScroll={({ nativeEvent }) =>
          setHeld(nativeEvent.contentOffset.y > NEAR_TOP ? (held ?? entries) : undefined)
        }
      />
      {held && held[0]?.id !== entries[0]?.id && (
        <View style={styles.floating}>
          <Button kind="primary" icon="arrow-up" label={t('newEntries')} onPress={showNewest} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floating: { position: 'absolute', top: space.sm, alignSelf: 'center' },
});
