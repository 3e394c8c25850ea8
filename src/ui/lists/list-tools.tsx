import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipStrip } from '../controls/chips';
import { EmptyState } from '../feedback/states';
import { SearchField } from '../forms/search-field';
import { useWideWindow } from '../layout';
import { OUTLINE, space, themedStyles } from '../theme';

interface Props {
  search: string;
  onSearch: (text: string) => void;
  placeholder?: string;
  /** Chips that lead to other lists all stay in view. */
  wrapChips?: boolean;
  /** Chips that filter or sort. */
  children?: ReactNode;
}

/** What narrows a list, above it. */
export function ListTools({ search, onSearch, placeholder, wrapChips, children }: Props): ReactNode {
  const styles = useStyles();
  const wide = useWideWindow();
  return (
    <View style={[styles.tools, wide && styles.inOneRow]}>
      <View style={wide && styles.search}>
        <SearchField value={search} onChange={onSearch} placeholder={placeholder} />
      </View>
      {children && (
        <View style={styles.chips}>{wrapChips ? children : <ChipStrip>{children}</ChipStrip>}</View>
      )}
    </View>
  );
}

export function NothingMatches({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('nothingMatches')}
      actions={[{ label: t('clearFilter'), onPress: onClear }]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  tools: {
    gap: space.xs,
    padding: space.md,
    paddingBottom: space.xs,
    borderBottomWidth: OUTLINE,
    borderColor: colors.rule,
  },
  inOneRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingBottom: space.md,
  },
  chips: { maxWidth: '100%' },
  search: { flexGrow: 1, flexBasis: 280 },
}));
