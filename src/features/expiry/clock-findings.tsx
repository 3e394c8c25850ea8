import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '@/connection/use-access';
import type { Jump } from '@/hotspot/clock/note';
import type { ClockReading } from '@/hotspot/clock/reading';
import type { ExpiryCheck } from '@/hotspot/expiry/check';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';

interface Props {
  check: ExpiryCheck;
  /** The operator has said so. */
  phoneIsWrong: boolean;
  onPhoneRight: () => void;
  /** With the seconds by which the router is ahead. */
  onRouterRight: (seconds: number) => void;
}

const ICON = 'clock-alert-outline';

function stateOf({ doubt, agrees, confirmed, trusted }: ClockReading) {
  if (doubt === 'unset') return 'wrong';
  if (!agrees) return 'which';
  if (doubt === 'jumped') return 'jumping';
  if (confirmed) return undefined;
  return trusted ? 'unconfirmed' : 'waiting';
}

function JumpNotice({ jump: { at, by } }: { jump: Jump }): ReactNode {
  const { t } = useTranslation('expiry');
  const format = useFormat();
  return (
    <Notice
      icon={ICON}
      title={t(by > 0 ? 'jump.forward' : 'jump.back', { amount: format.duration(Math.abs(by)) })}
      text={t('jump.text', { time: format.wallTime(at) })}
    />
  );
}

export function ClockFindings({ check, phoneIsWrong, onPhoneRight, onRouterRight }: Props): ReactNode {
  const { t } = useTranslation('expiry');
  const format = useFormat();
  const { canWrite } = useAccess();
  const { clock, jump } = check;
  if (!clock) return <Notice tone="warning" title={t('clock.hidden.title')} text={t('clock.hidden.text')} />;
  const state = stateOf(clock);
  const times = { router: format.wallTime(clock.now), phone: format.wallTime(clock.phoneNow) };
  const answers = [
    { label: t('clock.which.router'), onPress: () => onRouterRight(clock.now - clock.phoneNow) },
    { label: t('clock.which.phone'), disabled: !canWrite, onPress: onPhoneRight },
  ];
  return (
    <>
      {state && (
        <Notice
          tone={clock.doubt && state !== 'jumping' ? 'danger' : 'warning'}
          icon={ICON}
          title={t(`clock.${state}.title`)}
          text={t(`clock.${state}.text`, times)}
          actions={state === 'which' ? answers : undefined}
        />
      )}
      {phoneIsWrong && (
        <Notice tone="warning" icon={ICON} title={t('clock.phone.title')} text={t('clock.phone.text')} />
      )}
      {jump && <JumpNotice jump={jump} />}
    </>
  );
}
