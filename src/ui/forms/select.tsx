import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Option } from '../chips';
import { Icon } from '../icon';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { space, themedStyles } from '../theme';
import { FieldFrame, useInputStyles } from './input';

interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>(props: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const choose = (value: Value): void => {
    props.onClose();
    props.onChange(value);
  };
  return (
    <Sheet flush title={props.label} onClose={props.onClose}>
      <View role="menu" aria-label={props.label}>
        {props.options.map(({ value, label, detail }) => (
          <Pressable
            key={String(value)}
            role="menuitem"
            aria-label={label}
            accessibilityState={{ selected: value === props.value }}
            onPress={() => choose(value)}
            style={({ pressed }) => [styles.option, (pressed || value === props.value) && styles.washed]}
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
          </Pressable>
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
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const input = useInputStyles();
  const styles = useStyles();
  const chosen = choice.options.find(({ value }) => value === choice.value)?.label;
  return (
    <FieldFrame label={choice.label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={choice.label}
        aria-expanded={open}
        accessibilityHint={chosen}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [
          input.box,
          styles.box,
          error ? input.invalid : undefined,
          pressed && styles.washed,
        ]}
      >
        <Text color={chosen ? 'ink' : 'muted'} style={styles.words}>
          {chosen ?? t('choose')}
        </Text>
        <Icon name="chevron-down" />
      </Pressable>
      {open && <OptionSheet {...choice} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { minHeight: 52, paddingEnd: space.md },
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  washed: { backgroundColor: colors.wash },
  words: { flex: 1 },
}));
