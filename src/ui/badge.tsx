import { memo, type ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { space, TONES, useColors, type Tone } from './theme';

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
  const backgroundColor = useColors()[fill];
  return (
    <Row
      gap="xs"
      style={{
        backgroundColor,
        borderRadius: 6,
        paddingHorizontal: space.sm,
        paddingVertical: 3,
        flexShrink: 1,
      }}
    >
      {icon && <Icon name={icon} color={text} size={14} />}
      <Text kind="tiny" color={text} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Row>
  );
});
