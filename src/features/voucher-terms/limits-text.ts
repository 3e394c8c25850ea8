import { type } from 'arktype';
import { typedDuration } from '@/hotspot/input/typed-duration';
import { typedSize } from '@/hotspot/input/typed-size';
import { limitsOf, type Limits } from '@/hotspot/voucher/limits';
import { durationText, sizeText } from '@/ui/forms/rules';

export const limitRules = type({
  timeLimit: durationText,
  dataLimit: sizeText,
  uploadLimit: sizeText,
  downloadLimit: sizeText,
});

export type LimitsText = typeof limitRules.inferIn;

export function typedLimits(source: Partial<Limits>): LimitsText {
  const { timeLimit, dataLimit, uploadLimit, downloadLimit } = limitsOf(source);
  return {
    timeLimit: typedDuration(timeLimit),
    dataLimit: typedSize(dataLimit),
    uploadLimit: typedSize(uploadLimit),
    downloadLimit: typedSize(downloadLimit),
  };
}
