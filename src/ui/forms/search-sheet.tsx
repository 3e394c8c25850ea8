import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../lists/list-row';
import { Sheet } from '../overlays/sheet';
import { Text } from '../text';
import { space } from '../theme';
import { SearchField } from './search-field';

interface Props {
  title: string;
  placeholder: string;
  find: (typed: string) => readonly { code: string; name: string }[];
  value: string;
  onChange: (code: string) => void;
  onClose: () => void;
}

/** Picks one of many things that each have a name and a short code. */
export function SearchSheet({ title, placeholder, find, value, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const found = find(typed);
  return (
    <Sheet flush title={title} onClose={onClose}>
      <View style={{ padding: space.lg, paddingTop: space.xs, gap: space.md }}>
        <SearchField value={typed} onChange={setTyped} placeholder={placeholder} />
        {found.length === 0 && <Text color="muted">{t('nothingMatches')}</Text>}
      </View>
      {found.map(({ code, name }) => (
        <ListRow
          key={code}
          title={name}
          selected={code === value}
          trailing={<Text color="muted">{code}</Text>}
          onPress={() => {
            onChange(code);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
