import { router as navigation, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/controls/button';
import { Screen, type ScreenProps } from '@/ui/screen';
import { StaleContext } from '@/ui/text';
import { useConnection, useHealth } from './connection';
import { HealthBanner } from './health-banner';

interface Props extends Omit<ScreenProps, 'subtitle'> {
  /** A form, or what is kept on the phone: nothing in it goes stale with the link. */
  neverStale?: boolean;
}

/** A screen of the open router: it names the router, and says when the link is down. */
export function RouterScreen({ banner, neverStale, children, ...screen }: Props): ReactNode {
  const { t } = useTranslation('connection');
  const { router } = useConnection();
  const down = useHealth(({ failure }) => failure !== undefined);
  const focused = useIsFocused();
  const toRouters = (
    <IconButton onSign icon="arrow-left" label={t('routers')} onPress={() => navigation.dismissTo('/')} />
  );
  return (
    <Screen
      leading={screen.inTabs ? toRouters : undefined}
      {...screen}
      subtitle={router.name}
      banner={
        ((down && focused) || banner) && (
          <>
            {focused && <HealthBanner />}
            {banner}
          </>
        )
      }
    >
      <StaleContext value={down && !neverStale}>{children}</StaleContext>
    </Screen>
  );
}
