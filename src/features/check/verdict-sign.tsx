import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { Column, Row } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { FittedText } from '@/ui/text/fitted-text';
import { TONES, useColors } from '@/ui/theme';

const ICONS = { good: 'check-circle', warning: 'alert', danger: 'close-circle' } as const;

interface Props {
  name?: string;
  tone: keyof typeof ICONS;
  title: string;
  text: string;
  /** The first is the one to take. */
  actions?: readonly Action[];
}

/** The answer, large enough to turn the phone round and show the customer. */
export function VerdictSign({ name, tone, title, text, actions = [] }: Props): ReactNode {
  const colors = useColors();
  const look = TONES[tone];
  return (
    <Tile style={{ flexGrow: 0, backgroundColor: colors[look.fill], borderColor: colors[look.text] }}>
      <Column gap="xs" aria-live="polite">
        <Row>
          <Icon name={ICONS[tone]} color={look.text} size={28} />
          <View style={{ flex: 1, minWidth: 0 }}>
            {name ? (
              <FittedText kind="figure" selectable>
                {name}
              </FittedText>
            ) : (
              <Text kind="title" selectable>
                {title}
              </Text>
            )}
          </View>
        </Row>
        {name ? <Text kind="title">{title}</Text> : null}
        <Text>{text}</Text>
      </Column>
      {actions.length > 0 && (
        <Row wrap>
          {actions.map((action, place) => (
            <Button key={action.label} grow {...action} kind={place === 0 ? 'primary' : 'secondary'} />
          ))}
        </Row>
      )}
    </Tile>
  );
}
