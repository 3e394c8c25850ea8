import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { unlock } from '@/platform/unlock';
import { useAction } from '@/ui/hooks/use-action';
import { GateScreen } from '@/ui/screen/gate-screen';

export function LockScreen({ onUnlocked }: { onUnlocked: () => void }): ReactNode {
  const { t } = useTranslation('lock');
  const [refusal, setRefusal] = useState<'refused' | 'no-screen-lock'>();
  const ask = useAction(async () => {
    const outcome = await unlock.prompt(t('prompt'));
    if (outcome === 'unlocked') onUnlocked();
    else setRefusal(outcome);
  });
  const askAtOnce = useEffectEvent(() => ask.start());

  useEffect(() => {
    Keyboard.dismiss();
    askAtOnce();
    // Back must not reach the screens underneath.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <GateScreen
      icon="lock"
      title={t('title')}
      text={t(refusal ?? 'text')}
      action={{ icon: 'fingerprint', label: t('unlock'), onPress: ask.start }}
    />
  );
}
