import { useEffect, useRef, useState, type ComponentRef, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { monthOf, type DayRange } from '@/hotspot/days';
import { weekOf } from '@/hotspot/figures/periods';
import { weekStart } from '@/platform/week-start';
import { DAY, WEEK } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { IconButton } from '../controls/button';
import { useFormat } from '../format/use-format';
import { Row } from '../layout';
import { Text } from '../text';
import { MOST_FRAME_ZOOM, OUTLINE, RADIUS, space, TARGET, themedStyles } from '../theme';
import { useDirection } from '../theme/direction';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** As many as any month needs, so that the buttons stay under the finger from one month to the next. */
const WEEKS = [0, 1, 2, 3, 4, 5];

interface Props {
  opensAt: WallTime;
  today: WallTime;
  marked: DayRange | undefined;
  onPick: (day: WallTime) => void;
}

/** A month to tap days in. It is ours because the system's picks no range, and follows neither our language nor the router's day. */
export function Calendar({ opensAt, today, marked, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const forward = useDirection() === 'rtl' ? -DAY : DAY;
  // The one day that Tab stops at. Its month is the one shown.
  const [cursor, setCursor] = useState({ day: opensAt, byKey: false });
  const cursorCell = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (cursor.byKey) cursorCell.current?.focus();
  }, [cursor]);
  const month = monthOf(cursor.day);
  const start = weekOf(month, weekStart());

  const steps: Partial<Record<string, number>> = {
    ArrowRight: forward,
    ArrowLeft: -forward,
    ArrowDown: WEEK,
    ArrowUp: -WEEK,
  };
  const inBrowser: object = {
    onKeyDown(event: KeyboardEvent) {
      const step = steps[event.key];
      if (!step) return;
      event.preventDefault();
      setCursor({ day: Math.max(0, cursor.day + step), byKey: true });
    },
  };
  const turn = (months: number) => () => setCursor({ day: monthOf(month, months), byKey: false });

  function cell(day: WallTime): ReactNode {
    if (monthOf(day) !== month) return <View key={day} style={styles.cell} />;
    const within = marked !== undefined && day >= marked.first && day <= marked.last;
    const isEnd = within && (day === marked.first || day === marked.last);
    return (
      <Pressable
        key={day}
        ref={day === cursor.day ? cursorCell : undefined}
        role="button"
        aria-label={format.wallTime(day, 'date')}
        aria-pressed={within}
        accessibilityState={{ selected: within }}
        tabIndex={day === cursor.day ? 0 : -1}
        onPress={() => {
          setCursor({ day, byKey: false });
          onPick(day);
        }}
        style={({ pressed }) => [
          styles.cell,
          (within || pressed) && styles.within,
          day === today && styles.today,
          isEnd && styles.end,
        ]}
      >
        <Text
          kind="strong"
          color={isEnd ? 'onAccent' : day > today ? 'muted' : 'ink'}
          maxFontSizeMultiplier={MOST_FRAME_ZOOM}
        >
          {format.number((day - month) / DAY + 1)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      <Row style={styles.top}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.earlier')}
          disabled={month <= 0}
          onPress={turn(-1)}
        />
        <Text kind="heading" centered aria-live="polite" style={styles.grow}>
          {format.wallTime(month, 'month')}
        </Text>
        <IconButton icon="chevron-right" label={t('calendar.later')} onPress={turn(1)} />
      </Row>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((index) => (
          <Text
            key={index}
            kind="label"
            color="muted"
            centered
            maxFontSizeMultiplier={MOST_FRAME_ZOOM}
            style={styles.grow}
          >
            {format.wallTime(start + index * DAY, 'weekday')}
          </Text>
        ))}
      </View>
      <View {...inBrowser}>
        {WEEKS.map((week) => (
          <View key={week} style={styles.week}>
            {WEEKDAYS.map((index) => cell(start + week * WEEK + index * DAY))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { paddingHorizontal: space.xs },
  grow: { flex: 1 },
  week: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE,
    borderColor: 'transparent',
  },
  within: { backgroundColor: colors.wash },
  today: { borderColor: colors.outline, borderRadius: RADIUS },
  end: { backgroundColor: colors.accent, borderRadius: RADIUS },
}));
