import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout';
import { Text } from '../text';
import { space, TONES, themedStyles, type Tone } from '../theme';
import { Icon, type IconName } from './icon';

/** A state in a word, so that colour is never the only sign. */
export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const { text, fill } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, useFills()[fill]]}>
      {icon && <Icon name={icon} color={text} size={14} />}
      <Text kind="tiny" color={text} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
});

const useFills = themedStyles((colors) =>
  Object.fromEntries(Object.values(TONES).map(({ fill }) => [fill, { backgroundColor: colors[fill] }])),
);
const styles = StyleSheet.create({
  badge: { borderRadius: 6, paddingHorizontal: space.sm, paddingVertical: 3, flexShrink: 1 },
  label: { flexShrink: 1 },
});
