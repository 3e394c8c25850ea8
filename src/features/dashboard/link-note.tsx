import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { Button } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, space, TONES, useColors } from '@/ui/theme';
import { SecureSheet } from '../securing/secure-sheet';

/** Always in view, so it takes one strip and no more: this is the demo, or the link is not encrypted. */
export function LinkNote(): ReactNode {
  const { t } = useTranslation(['dashboard', 'securing']);
  const [securing, setSecuring] = useState(false);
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
    <Column gap="sm" style={strip}>
      <Row>
        <Icon name={isDemo ? 'flask-outline' : 'lock-open-alert-outline'} color={text} size={20} />
        <Text kind="small" color={text} style={{ flex: 1 }}>
          {isDemo ? t('demo') : t(`clearText.${router.protocol}`)}
        </Text>
      </Row>
      {!isDemo && (
        <Button icon="lock-outline" label={t('securing:title')} onPress={() => setSecuring(true)} />
      )}
      {securing && <SecureSheet onClose={() => setSecuring(false)} />}
    </Column>
  );
}
