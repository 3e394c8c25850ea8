import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from '../controls/button';
import { Icon, type IconName } from '../controls/icon';
import { Column, Row, useWideWindow } from '../layout';
import { StaleContext, Text } from '../text';
import { MOST_FRAME_ZOOM, OUTLINE, RADIUS, space, TONES, useColors, type Tone } from '../theme';
import { useFontScale } from '../theme/text-size';
import { errorText } from './error-text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  good: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** As high as a line of the title, at the usual text size. */
const ICON_SIZE = 22;

/** Where there is room, the buttons go beside the words. */
const BESIDE = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' } as const;
const BEFORE_BUTTONS = { flexGrow: 1, flexShrink: 1, flexBasis: 400 };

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
  const fontScale = useFontScale();
  const beside = wide && !children;
  const indent = fontScale > MOST_FRAME_ZOOM ? 0 : ICON_SIZE + space.sm;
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
      <Column
        gap="sm"
        style={[box, beside && BESIDE]}
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
      >
        <Column gap="xs" style={beside && BEFORE_BUTTONS}>
          <Row style={{ alignItems: 'flex-start' }}>
            <View style={{ height: ICON_SIZE * fontScale, justifyContent: 'center' }}>
              <Icon name={icon} color={look.text} size={ICON_SIZE} />
            </View>
            <Text kind="strong" style={{ flex: 1 }}>
              {title}
            </Text>
          </Row>
          {text ? (
            <Text kind="note" style={{ marginStart: indent }}>
              {text}
            </Text>
          ) : null}
        </Column>
        {children}
        {actions.length > 0 && (
          <Row wrap style={{ maxWidth: '100%' }}>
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
