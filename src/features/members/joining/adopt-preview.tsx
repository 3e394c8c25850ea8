import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isoDay } from '@/hotspot/days';
import { adopted, dateInComment, type Candidate } from '@/hotspot/members/joining/adoption';
import { readDueDate } from '@/hotspot/members/joining/due-date';
import { dueOn, monthsOn } from '@/hotspot/members/period';
import type { DateOrder } from '@/hotspot/sales/typed-date';
import type { WallTime } from '@/routeros/values/wall-time';
import { FieldFrame, Input } from '@/ui/forms/input';
import { monthNames } from '@/ui/forms/rules';
import { Toggle } from '@/ui/forms/toggle';
import { JoinPreview } from './join-preview';
import { OrderQuestion } from './order-question';

interface Props {
  candidates: ReadonlyMap<string, Candidate>;
  today: WallTime;
  onBack: () => void;
}

export function AdoptPreview({ candidates, today, onBack }: Props): ReactNode {
  const { t } = useTranslation(['members', 'common', 'sales']);
  const [text, setText] = useState(() => isoDay(monthsOn(dueOn(today), 1).due));
  const [usesComments, setUsesComments] = useState(false);
  const [order, setOrder] = useState<DateOrder>();
  const offered = useMemo(
    () =>
      [...candidates.values()].map((candidate) => ({
        candidate,
        date: dateInComment(candidate.login.comment, order),
      })),
    [candidates, order],
  );
  const dated = offered.filter(({ date }) => date !== undefined).length;
  const unclear = usesComments
    ? offered.find(({ date }) => date === 'ambiguous')?.candidate.login.comment
    : undefined;
  const typed = readDueDate(text, { monthNames: monthNames() });
  const dues = offered.map(({ date }) => (usesComments ? (date ?? typed) : typed));
  const newcomers = dues.every((due) => typeof due === 'number')
    ? offered.map(({ candidate }, index) => adopted(candidate, dues[index] ?? today))
    : [];
  const label = t(usesComments ? 'adopt.dueOfRest' : 'fields.due');
  return (
    <JoinPreview
      title={t('adopt.title')}
      newcomers={newcomers}
      back={{ label: t('adopt.back'), onPress: onBack }}
    >
      {dated > 0 && (
        <Toggle
          label={t('adopt.useDates', { total: dated })}
          value={usesComments}
          onChange={setUsesComments}
        />
      )}
      {unclear !== undefined && (
        <OrderQuestion example={unclear} read={(way) => dateInComment(unclear, way)} onAnswer={setOrder} />
      )}
      {!(usesComments && dated === offered.length) && (
        <FieldFrame
          label={label}
          hint={t('form.dueHint')}
          error={typeof typed === 'number' ? undefined : t(`sales:dates.${typed}`)}
        >
          <Input label={label} value={text} onChangeText={setText} invalid={typeof typed !== 'number'} />
        </FieldFrame>
      )}
    </JoinPreview>
  );
}
