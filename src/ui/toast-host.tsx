import type { ReactNode } from 'react';
import { toasts } from '@/platform/toast';
import { useDirection } from './direction';
import { useTextStyle } from './text-size';
import { RADIUS, useColors } from './theme';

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
