import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TestResult, Verdict } from '@/hotspot/router-test/test-router';
import { Badge } from '@/ui/controls/badge';
import { CopyButton } from '@/ui/controls/copy-button';
import { Notice } from '@/ui/feedback/notice';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { Text } from '@/ui/text';
import { CodeBlock } from '@/ui/text/code-block';
import type { Tone } from '@/ui/theme';

const TONES: Record<Verdict, Tone> = { passed: 'good', failed: 'danger', skipped: 'neutral' };

/** The verdicts, then the very text that Share sends. */
export function ResultView({
  result: { checks },
  report,
}: {
  result: TestResult;
  report: string;
}): ReactNode {
  const { t } = useTranslation('routerTest');
  const overall = checks.some(([, verdict]) => verdict === 'failed') ? 'failed' : 'passed';
  return (
    <>
      <Notice
        tone={TONES[overall]}
        title={t(`overall.${overall}.title`)}
        text={t(`overall.${overall}.text`)}
      />
      <Tile flush>
        {checks.map(([check, verdict]) => (
          <ListRow
            key={check}
            title={t(`checks.${check}`)}
            trailing={<Badge tone={TONES[verdict]} label={t(`verdicts.${verdict}`)} />}
          />
        ))}
      </Tile>
      <Text kind="heading">{t('report.title')}</Text>
      <Text kind="small" color="muted">
        {t('report.text')}
      </Text>
      <CodeBlock lines={report.split('\n\n')} />
      <CopyButton label={t('report.copy')} lines={[report]} />
    </>
  );
}
