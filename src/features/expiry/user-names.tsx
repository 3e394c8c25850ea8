import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/ui/controls/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

const SHOWN_AT_FIRST = 6;
/** Lines the names up with a notice's title, past its icon. */
const PAST_ICON = 22 + space.sm;

/** One run of text, since there may be thousands. */
export function UserNames({ users }: { users: readonly { name: string }[] }): ReactNode {
  const { t } = useTranslation('expiry');
  const [all, setAll] = useState(false);
  const shown = all ? users : users.slice(0, SHOWN_AT_FIRST);
  return (
    <Column style={{ gap: 0, alignItems: 'flex-start', marginStart: PAST_ICON }}>
      <Text kind="small" selectable>
        {shown.map(({ name }) => name).join(', ')}
      </Text>
      {shown.length < users.length && (
        <View style={{ marginStart: -space.md, marginBottom: -space.sm }}>
          <Button kind="quiet" label={t('showAll', { total: users.length })} onPress={() => setAll(true)} />
        </View>
      )}
    </Column>
  );
}
