import { arktypeResolver } from '@hookform/resolvers/arktype';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SoldLimits } from '@/hotspot/stock/sold-limits';
import { DATA_LIMITS, hasLimits, LIMITS, limitsOf, type Limits } from '@/hotspot/voucher/limits';
import { Chip } from '@/ui/controls/chips';
import { ExplainedError } from '@/ui/feedback/error-text';
import { useFormat } from '@/ui/format/use-format';
import { DurationField } from '@/ui/forms/duration-field';
import { TextField } from '@/ui/forms/fields';
import { Grid, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { limitWords } from '../printing/wording';
import { limitRules, typedLimits } from './limits-text';

const resolver = arktypeResolver(limitRules);

export interface LimitsForm {
  fields: ReactNode;
  /** Does the work with the limits, once they can be read. */
  submit: (work: (limits: Limits) => Promise<unknown>) => Promise<void>;
}

/** Filled in with what a plan is sold with. Where that has to be asked it starts empty, and empty is not yet an answer. */
export function useLimitsForm(sold: SoldLimits | undefined): LimitsForm {
  const { t } = useTranslation(['sell', 'vouchers', 'common']);
  const printing = useTranslation('printing').t;
  const format = useFormat();
  const { limits = limitsOf({}), ask = false, choices = [] } = sold ?? {};
  const { control, handleSubmit, setValue } = useForm({ resolver, values: typedLimits(ask ? {} : limits) });
  const typed = useWatch({ control });
  const [choseNone, setChoseNone] = useState(false);

  function choose(choice: Limits): void {
    const text = typedLimits(choice);
    for (const limit of LIMITS) setValue(limit, text[limit], { shouldValidate: true });
    setChoseNone(!hasLimits(choice));
  }
  function isChosen(choice: Limits): boolean {
    const text = typedLimits(choice);
    return (hasLimits(choice) || choseNone) && LIMITS.every((limit) => typed[limit] === text[limit]);
  }
  const sizes = DATA_LIMITS.filter(
    (limit) => limit === 'dataLimit' || [limits, ...choices].some((kind) => kind[limit] > 0),
  );
  const field = (name: keyof Limits) => ({
    control,
    name,
    label: t(`vouchers:form.${name}`),
    placeholder: ask && !choseNone ? undefined : t('common:noLimit'),
  });
  const fields = (
    <>
      {ask && (
        <>
          <Text>{t(choices.length > 1 ? 'limits.differ' : 'limits.unknown')}</Text>
          <Row wrap role="group" aria-label={t('limits.open')} style={{ rowGap: 0 }}>
            {[...choices.filter(hasLimits), limitsOf({})].map((choice, place) => (
              <Chip
                key={place}
                label={limitWords(choice, printing, format).join(' · ') || t('common:noLimit')}
                selected={isChosen(choice)}
                onPress={() => choose(choice)}
              />
            ))}
          </Row>
        </>
      )}
      <Grid>
        <DurationField {...field('timeLimit')} />
        {sizes.map((limit) => (
          <TextField key={limit} {...field(limit)} />
        ))}
      </Grid>
    </>
  );
  const submit: LimitsForm['submit'] = (work) =>
    handleSubmit(async (values) => {
      if (ask && !hasLimits(values) && !choseNone) throw new ExplainedError(t('limits.choose'));
      await work(values);
    })();
  return { fields, submit };
}
