import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { Icon } from '@/ui/controls/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, space, TONES, useColors } from '@/ui/theme';

/** Always in view, so it takes one strip and no more: this is the demo, or the link is not encrypted. */
export function LinkNote(): ReactNode {
  const { t } = useTranslation('dashboard');
  const colors = useColors();
  const { router, isDemo } = useConnection();
  if (!isDemo && router.useHttps) return null;
  const { text, fill } = TONES[isDemo ? 'info' : 'warning'];
  const strip = {
    backgroundColor: colors[fill],
    borderRadius: RADIUS,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  };
  return (
    <Row style={strip}>
      <Icon name={isDemo ? 'flask-outline' : 'lock-open-alert-outline'} color={text} size={20} />
      <Text kind="small" color={text} style={{ flex: 1 }}>
        {isDemo ? t('demo') : t(`clearText.${router.protocol}`)}
      </Text>
    </Row>
  );
}
