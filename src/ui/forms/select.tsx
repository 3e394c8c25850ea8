import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Option } from '../controls/chips';
import { DescribedControl } from '../controls/described-control';
import { Icon } from '../controls/icon';
import { Sheet, useChoiceStyles } from '../overlays/sheet';
import { Text } from '../text';
import { space } from '../theme';
import { FieldFrame, useInputStyles } from './input';

interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>(props: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  const styles = useChoiceStyles();
  const choose = (value: Value): void => {
    props.onClose();
    props.onChange(value);
  };
  return (
    <Sheet flush title={props.label} onClose={props.onClose}>
      <View role="menu" aria-label={props.label}>
        {props.options.map(({ value, label, detail }) => (
          <DescribedControl
            key={String(value)}
            role="menuitem"
            label={label}
            description={detail}
            aria-current={value === props.value}
            accessibilityState={{ selected: value === props.value }}
            onPress={() => choose(value)}
            style={({ pressed }) => [styles.choice, (pressed || value === props.value) && styles.washed]}
          >
            <View style={styles.words}>
              <Text kind="strong">{label}</Text>
              {detail ? (
                <Text kind="small" color="muted">
                  {detail}
                </Text>
              ) : null}
            </View>
            {value === props.value && <Icon name="check-bold" color="accent" />}
          </DescribedControl>
        ))}
      </View>
    </Sheet>
  );
}

export interface SelectProps<Value> extends ChoiceProps<Value> {
  hint?: string;
  error?: string;
}

export function Select<Value>({ hint, error, ...choice }: SelectProps<Value>): ReactNode {
  const chosen = choice.options.find(({ value }) => value === choice.value)?.label;
  return (
    <PickerField label={choice.label} hint={hint} error={error} chosen={chosen}>
      {(close) => <OptionSheet {...choice} onClose={close} />}
    </PickerField>
  );
}

interface PickerProps {
  label: string;
  hint?: string;
  error?: string;
  chosen: string | undefined;
  /** The sheet that a press opens. */
  children: (close: () => void) => ReactNode;
}

export function PickerField({ chosen, children, ...frame }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const input = useInputStyles();
  const styles = useChoiceStyles();
  const shown = chosen ?? t('choose');
  return (
    <FieldFrame {...frame}>
      <DescribedControl
        label={frame.label}
        description={shown}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [
          input.box,
          BOX,
          frame.error ? input.invalid : undefined,
          pressed && styles.washed,
        ]}
      >
        <Text color={chosen ? 'ink' : 'muted'} style={styles.words}>
          {shown}
        </Text>
        <Icon name="chevron-down" />
      </DescribedControl>
      {open && children(() => setOpen(false))}
    </FieldFrame>
  );
}

const BOX = { minHeight: 52, paddingEnd: space.md, paddingVertical: space.xs };
