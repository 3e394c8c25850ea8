import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOURS } from '@/hotspot/colours';
import type { Offer } from '@/hotspot/counter/offers';
import { userCard } from '@/hotspot/printing/card';
import { Badge } from '@/ui/controls/badge';
import { Spinner } from '@/ui/controls/spinner';
import { Column, Row } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { FittedText } from '@/ui/text/fitted-text';
import { useWording } from '../printing/use-wording';
import { voucherWords } from '../printing/wording';

interface Props {
  plan: Offer;
  mayNotExpire: boolean;
  busy: boolean;
  disabled: boolean;
  onSell: () => void;
}

export function PlanTile({ plan, mayNotExpire, busy, disabled, onSell }: Props): ReactNode {
  const { t } = useTranslation('sell');
  const voucher = userCard({ ...plan.terms, name: '', profile: plan.name }, plan.terms);
  const { price, colour, terms: known } = voucherWords({ ...voucher, password: '' }, useWording());
  const terms = plan.sold?.ask ? [...known, t('limits.toChoose')] : known;
  const warning = mayNotExpire ? t('mayNotExpire') : undefined;
  return (
    <Tile
      mango
      aria-label={[t('sellPlan', { plan: plan.label }), price, ...terms, warning].filter(Boolean).join(', ')}
      disabled={disabled}
      style={[{ minHeight: 132 }, colour && { backgroundColor: COLOURS[colour].bright }]}
      onPress={onSell}
    >
      <Row>
        <Text kind="strong" color="onMango" style={{ flex: 1 }}>
          {plan.label}
        </Text>
        {busy && <Spinner color="onMango" />}
      </Row>
      <FittedText kind="figure" color="onMango">
        {price || t('noPrice')}
      </FittedText>
      <Column style={{ gap: 0 }}>
        {terms.map((term) => (
          <Text key={term} kind="small" color="onMango">
            {term}
          </Text>
        ))}
      </Column>
      {warning && (
        <Row>
          <Badge tone="danger" icon="alert-outline" label={warning} />
        </Row>
      )}
    </Tile>
  );
}
