import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Offer } from '@/hotspot/counter/offers';
import type { Limits } from '@/hotspot/voucher/limits';
import { EnterSubmits } from '@/ui/forms/enter-submits';
import { Select } from '@/ui/forms/select';
import { useAction } from '@/ui/hooks/use-action';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { useLimitsForm } from '../voucher-terms/use-limits-form';

interface Props {
  /** With several, the operator picks one. */
  offers: readonly Offer[];
  button: string;
  onAnswer: (offer: Offer, limits: Limits) => Promise<void>;
  onClose: () => void;
}

/** Asks what a plan that names no limits is sold with. */
export function LimitsSheet({ offers, button, onAnswer, onClose }: Props): ReactNode {
  const { t } = useTranslation(['sell', 'check']);
  const [key, setKey] = useState<string>();
  const offer = offers.find((each) => each.key === key) ?? offers[0];
  const form = useLimitsForm(offer?.sold);
  const save = useAction(() => form.submit(async (limits) => offer && onAnswer(offer, limits)));
  return (
    <WorkSheet
      title={t('limits.title', { plan: offer?.name })}
      work={save}
      button={{ kind: 'primary', label: button }}
      onClose={onClose}
    >
      {offers.length > 1 && (
        <Select
          label={t('check:story.plan')}
          options={offers.map((each) => ({ value: each.key, label: each.name }))}
          value={offer?.key}
          onChange={setKey}
        />
      )}
      <EnterSubmits value={save.start}>{form.fields}</EnterSubmits>
    </WorkSheet>
  );
}
