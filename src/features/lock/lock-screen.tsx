import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { unlock } from '@/platform/unlock';
import { useAction } from '@/ui/hooks/use-action';
import { EmptyState } from '@/ui/states';
import { useColors } from '@/ui/theme';

export function LockScreen({ onUnlocked }: { onUnlocked: () => void }): ReactNode {
  const { t } = useTranslation('lock');
  const { sign } = useColors();
  const insets = useSafeAreaInsets();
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
    <>
      <View style={{ height: insets.top, backgroundColor: sign }} />
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
        <EmptyState
          icon="lock"
          title={t('title')}
          text={t(refusal ?? 'text')}
          actions={[{ kind: 'primary', icon: 'fingerprint', label: t('unlock'), onPress: ask.start }]}
        />
      </ScrollView>
    </>
  );
}
