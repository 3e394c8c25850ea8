import type { ReactNode } from 'react';
import { Button, type Action } from './button';
import { errorText } from './error-text';
import { Icon, type IconName } from './icon';
import { Column, Row, useWideWindow } from './layout';
import { StaleContext, Text } from './text';
import { OUTLINE, RADIUS, space, TONES, useColors, type Tone } from './theme';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  good: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title: string;
  text?: string;
  /** The next steps. */
  actions?: readonly Action[];
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  icon = ICONS[tone],
  title,
  text,
  actions = [],
  children,
}: Props): ReactNode {
  const colors = useColors();
  const wide = useWideWindow();
  const look = TONES[tone];
  const box = {
    backgroundColor: colors[look.fill],
    borderColor: colors[look.text],
    borderWidth: OUTLINE,
    borderRadius: RADIUS,
    padding: space.md,
  };
  return (
    <StaleContext value={false}>
      <Column gap="sm" style={box} role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
        <Row style={{ alignItems: 'flex-start' }}>
          <Icon name={icon} color={look.text} size={22} />
          <Column grow gap="xs">
            <Text kind="strong">{title}</Text>
            {text ? <Text kind="small">{text}</Text> : null}
          </Column>
        </Row>
        {children}
        {actions.length > 0 && (
          <Row wrap>
            {actions.map((action) => (
              <Button key={action.label} {...action} grow={!wide} />
            ))}
          </Row>
        )}
      </Column>
    </StaleContext>
  );
}

/** Shows nothing without an error. */
export function ErrorNotice({ error, actions }: { error: unknown; actions?: readonly Action[] }): ReactNode {
  return error ? <Notice tone="danger" {...errorText(error)} actions={actions} /> : null;
}
