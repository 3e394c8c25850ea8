import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite } from '@/connection/use-site';
import type { ReadableCard } from '@/hotspot/printing/card';
import { savedLogo } from '@/hotspot/printing/logo';
import { sheetGrid } from '@/hotspot/printing/sheet';
import { printing } from '@/platform/print';
import type { Paper } from '@/platform/print/types';
import { Chips } from '@/ui/controls/chips';
import { FieldFrame } from '@/ui/forms/input';
import { useAction } from '@/ui/hooks/use-action';
import { useTrackedWork } from '@/ui/overlays/progress-sheet';
import { PrintLayout } from './print-layout';
import { sheetHtml } from './sheet-html';
import { SheetPreview } from './sheet-preview';
import type { Choosing } from './use-choices';
import { LoginNotice, useLogin } from './use-login';
import { useWording } from './use-wording';

const DESIGNS = ['small', 'standard', 'qr'] as const;

interface Props {
  vouchers: readonly ReadableCard[];
  paper: Paper;
  choosing: Choosing;
  children: ReactNode;
}

export function PrintSheets({ vouchers, paper, choosing, children }: Props): ReactNode {
  const { t, i18n } = useTranslation('printing');
  const { design } = choosing.choices;
  const wording = useWording();
  const { pending } = useLogin();
  const logoUrl = useSite().logo;
  const logo = useMemo(() => savedLogo(logoUrl), [logoUrl]);
  const rightToLeft = i18n.dir() === 'rtl';
  const style = useMemo(() => ({ paper, design, logo, rightToLeft }), [paper, design, logo, rightToLeft]);
  const { perPage } = sheetGrid(paper, design);
  const total = Math.ceil(vouchers.length / perPage);

  const [work, track] = useTrackedWork();
  const print = useAction((target: 'printer' | 'pdf') =>
    track(t('title'), total, async (options) => {
      const html = await sheetHtml(vouchers, wording, style, options);
      if (html === undefined) return;
      if (target === 'pdf') await printing.toPdf({ html, paper }, 'vouchers.pdf');
      else await printing.toPrinter({ html, paper });
    }),
  );
  // Progress redraws the screen for every page, and a page of cards is slow to draw.
  const preview = useMemo(
    () => <SheetPreview vouchers={vouchers} wording={wording} style={style} />,
    [vouchers, wording, style],
  );

  return (
    <PrintLayout
      preview={preview}
      error={print.error ?? choosing.error}
      progress={work && { ...work, label: t('preparing', { done: work.done, total }) }}
      other={{ label: t('pdf'), disabled: pending, onPress: () => print.start('pdf') }}
      main={{ label: t('print'), busy: pending, onPress: () => print.start('printer') }}
    >
      {children}
      <FieldFrame label={t('design.label')} hint={t('pages', { count: total, perPage })}>
        <Chips
          label={t('design.label')}
          options={DESIGNS.map((value) => ({ value, label: t(`design.${value}`) }))}
          selected={[design]}
          onPress={(chosen) => choosing.choose({ design: chosen })}
        />
      </FieldFrame>
      {design === 'qr' && <LoginNotice />}
    </PrintLayout>
  );
}
