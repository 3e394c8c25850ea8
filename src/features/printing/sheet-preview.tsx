import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ReadableCard } from '@/hotspot/printing/card';
import { layOutPage, sheetGrid, type SheetStyle } from '@/hotspot/printing/sheet';
import { PAPERS } from '@/platform/print/types';
import { PRINT_COLORS } from '@/ui/theme/print-colors';
import { CardView, placedAt } from './card-view';
import { PreviewFrame } from './preview-frame';
import { voucherWords, type Wording } from './wording';

const WIDEST_CARD = 380;
/** A phone copies a picture's address for every card that shows it. */
const LONGEST_REPEATED_LOGO = 100_000;
const PAPER = { backgroundColor: PRINT_COLORS.paper };
const CUT_LINE = { borderWidth: 0.5, borderStyle: 'dashed', borderColor: PRINT_COLORS.cutLine } as const;

interface Props {
  vouchers: readonly ReadableCard[];
  wording: Wording;
  style: SheetStyle;
}

/** The first card, large enough to read, and then the first page. */
export function SheetPreview({ vouchers, wording, style }: Props): ReactNode {
  const paper = PAPERS[style.paper];
  const firstPage = vouchers.slice(0, sheetGrid(style.paper, style.design).perPage);
  const cards = layOutPage(
    firstPage.map((voucher) => voucherWords(voucher, wording)),
    1,
    style,
  );
  const [first] = cards;
  if (!first) return null;
  const logoUrl = style.logo?.url;
  const repeatedLogoUrl = logoUrl && logoUrl.length <= LONGEST_REPEATED_LOGO ? logoUrl : undefined;
  return (
    <PreviewFrame>
      {(width) => {
        const cardScale = Math.min(width, WIDEST_CARD) / first.width;
        const scale = width / paper.width;
        return (
          <>
            <View style={[PAPER, { width: first.width * cardScale, height: first.height * cardScale }]}>
              <CardView shapes={first.shapes} scale={cardScale} logoUrl={logoUrl} />
            </View>
            {cards.length > 1 && (
              <View aria-hidden style={[PAPER, { width, height: paper.height * scale }]}>
                {cards.map((card, index) => (
                  <View key={index} style={[placedAt(card, scale), CUT_LINE]}>
                    <CardView shapes={card.shapes} scale={scale} logoUrl={repeatedLogoUrl} />
                  </View>
                ))}
              </View>
            )}
          </>
        );
      }}
    </PreviewFrame>
  );
}
