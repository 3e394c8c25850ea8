import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type Action } from '../controls/button';
import { Icon, type IconName } from '../controls/icon';
import { Spinner } from '../controls/spinner';
import { Column } from '../layout';
import { Text } from '../text';
import { outlined, space, themedStyles } from '../theme';

interface EmptyProps {
  icon: IconName;
  title: string;
  text?: string;
  actions?: readonly Action[];
}

/** An icon on a tilted mango plate. */
export function Plate({ icon }: { icon: IconName }): ReactNode {
  return (
    <View style={useStyles().plate}>
      <Icon name={icon} size={40} color="onMango" />
    </View>
  );
}

export function EmptyState({ icon, title, text, actions = [] }: EmptyProps): ReactNode {
  const styles = useStyles();
  return (
    <Column style={styles.centre}>
      <Plate icon={icon} />
      <Text kind="title" centered>
        {title}
      </Text>
      {text ? (
        <Text color="muted" centered style={styles.measure}>
          {text}
        </Text>
      ) : null}
      <Column gap="sm" style={[styles.measure, styles.actions]}>
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </Column>
    </Column>
  );
}

export function Loading({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column style={styles.centre}>
      <Spinner size={36} />
      <Text role="status" color="muted" centered>
        {label ?? t('loading')}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  plate: {
    ...outlined(colors),
    borderColor: colors.mangoEdge,
    backgroundColor: colors.mango,
    padding: space.lg,
    marginBottom: space.sm,
    transform: [{ rotate: '-5deg' }],
  },
  measure: { maxWidth: 340 },
  actions: { width: '100%', marginTop: space.sm },
}));
