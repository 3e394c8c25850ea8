import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Survey } from '@/hotspot/backup/survey';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { Facts } from '@/ui/layout/facts';
import { Text } from '@/ui/text';
import { CodeBlock } from '@/ui/text/code-block';
import { useTotalText } from './snapshot-facts';

interface Props {
  survey: Survey;
  hasWork: boolean;
  /** The router that gets them. */
  name: string;
  age: string;
  currency: string;
}

export function PutPreview({ survey, hasWork, name, age, currency }: Props): ReactNode {
  const { t } = useTranslation('backup');
  const { number } = useFormat();
  const totalText = useTotalText(currency);
  const { plans, users, stock, leftOut, partUsed, missingServers, foreignScripts, clockDiffers } = survey;
  return (
    <>
      {hasWork ? (
        <>
          {clockDiffers && <Notice tone="warning" title={t('put.clock')} text={t('put.clockText')} />}
          {foreignScripts.length > 0 && (
            <Notice
              tone="warning"
              title={t('put.foreign', { names: foreignScripts.join(', ') })}
              text={t('put.foreignText')}
            />
          )}
          {missingServers.length > 0 && (
            <Notice
              tone="warning"
              title={t('put.servers', { names: missingServers.join(', ') })}
              text={t('put.serversText')}
            />
          )}
          <Facts
            facts={[
              [t('age'), age],
              [t('plans'), number(plans.length)],
              [t('users'), number(users.length)],
              [
                t('pppoeMembers'),
                survey.pppoe.secrets.length > 0 ? number(survey.pppoe.secrets.length) : undefined,
              ],
              [t('stock'), totalText(stock)],
            ]}
          />
        </>
      ) : (
        <Notice title={t('put.nothing')} />
      )}
      {leftOut.size > 0 && (
        <>
          <Text kind="heading">{t('put.leftOut')}</Text>
          <Facts facts={[...leftOut].map(([reason, count]) => [t(`put.reasons.${reason}`), number(count)])} />
        </>
      )}
      {partUsed.length > 0 && (
        <Notice
          tone="warning"
          title={t('put.partUsed', { count: partUsed.length })}
          text={t('put.partUsedText')}
        >
          <CodeBlock lines={[partUsed.join('  ')]} />
        </Notice>
      )}
      {hasWork && (
        <>
          <Text kind="small">{t('put.text', { target: name })}</Text>
          <Text kind="small" color="muted">
            {t('put.unknownUse')}
          </Text>
        </>
      )}
    </>
  );
}
