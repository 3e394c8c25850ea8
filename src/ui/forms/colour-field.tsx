import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { COLOURS, type Colour } from '@/hotspot/colours';
import { pressedState } from '../controls/chips';
import { Icon } from '../controls/icon';
import { Row } from '../layout';
import { outlined, TARGET, useColors } from '../theme';
import { FieldFrame } from './input';

/** A deep shade is shown with the bright one that goes with it. */
const STRIPE = { position: 'absolute', start: 0, end: 0, bottom: 0, height: 10 } as const;

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  hint: string;
  shade: 'deep' | 'bright';
}

/** The value is a colour's name, or empty. Pressing the chosen one again clears it. */
export function ColourField<Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  shade,
}: Props<Values, Parsed>): ReactNode {
  const { t } = useTranslation('site');
  const { field } = useController({ control, name });
  const swatch = {
    ...outlined(useColors()),
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  } as const;
  return (
    <FieldFrame label={t('colour')} hint={hint}>
      <Row wrap role="group" aria-label={t('colour')}>
        {(Object.keys(COLOURS) as Colour[]).map((colour) => (
          <Pressable
            key={colour}
            role="button"
            aria-label={t(`colours.${colour}`)}
            {...pressedState(colour === field.value)}
            onPress={() => field.onChange(colour === field.value ? '' : colour)}
            style={({ pressed }) => [
              swatch,
              { backgroundColor: COLOURS[colour][shade], opacity: pressed ? 0.6 : 1 },
            ]}
          >
            <View style={[STRIPE, { backgroundColor: COLOURS[colour].bright }]} />
            {colour === field.value && (
              <Icon name="check-bold" color={shade === 'deep' ? 'onSign' : 'onMango'} />
            )}
          </Pressable>
        ))}
      </Row>
    </FieldFrame>
  );
}
