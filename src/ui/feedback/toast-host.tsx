import type { ReactNode } from 'react';
import { toasts } from '@/platform/toast';
import { RADIUS, useColors } from '../theme';
import { useDirection } from '../theme/direction';
import { useTextStyle } from '../theme/text-size';

export function ToastHost(): ReactNode {
  const { ink, ground } = useColors();
  const { fontFamily, fontSize } = useTextStyle('strong');
  return (
    <toasts.Host
      direction={useDirection()}
      look={{ background: ink, color: ground, borderRadius: RADIUS, fontFamily, fontSize }}
    />
  );
}
