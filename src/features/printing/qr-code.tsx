import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { drawQr } from '@/hotspot/printing/qr';
import { PRINT_COLORS } from '@/ui/theme/print-colors';

/** Black on white in both themes, since not every scanner reads the reverse. */
export function QrCode({ text, size }: { text: string; size: number }): ReactNode {
  const { t } = useTranslation('printing');
  const qr = useMemo(() => drawQr(text), [text]);
  return (
    <View
      accessible
      role="img"
      aria-label={t('qrCode')}
      style={{ width: size, height: size, backgroundColor: PRINT_COLORS.paper }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${qr.size} ${qr.size}`}>
        <Path d={qr.path} fill="none" stroke={PRINT_COLORS.ink} strokeWidth={1.02} />
      </Svg>
    </View>
  );
}
