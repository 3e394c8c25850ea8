import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Certificate } from '@/routeros/tls/certificate';
import { CancelOr } from '@/ui/controls/cancel-or';
import { Notice } from '@/ui/feedback/notice';
import { Column } from '@/ui/layout';
import { Facts } from '@/ui/layout/facts';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { CodeBlock } from '@/ui/text/code-block';

interface Props {
  certificate: Certificate;
  host: string;
  /** It replaces a key that the operator approved before. */
  changed: boolean;
  onTrust(pinnedKey: string): void;
  onClose(): void;
}

export function CertificateSheet({ certificate, host, changed, onTrust, onClose }: Props): ReactNode {
  const { t } = useTranslation('connectionTest');
  return (
    <Sheet
      title={t(changed ? 'certificate.changedTitle' : 'certificate.title')}
      onClose={onClose}
      footer={
        <CancelOr
          kind={changed ? 'danger' : 'primary'}
          label={t('certificate.trust')}
          onPress={() => onTrust(certificate.keyHash)}
          onCancel={onClose}
        />
      }
    >
      {changed ? (
        <Notice
          tone="danger"
          title={t('certificate.changedWarning', { host })}
          text={t('certificate.changedAdvice')}
        />
      ) : (
        <Text>{t('certificate.firstUse', { host })}</Text>
      )}
      <CertificateFacts certificate={certificate} />
    </Sheet>
  );
}

export function CertificateFacts({ certificate }: { certificate: Certificate }): ReactNode {
  const { t } = useTranslation('connectionTest');
  const { fingerprint, subject, issuer, validUntil } = certificate;
  return (
    <>
      <Column gap="sm">
        <Text kind="label">{t('certificate.fingerprint')}</Text>
        <CodeBlock centered lines={[inBlocks(fingerprint)]} />
        <Text kind="small" color="muted">
          {t('certificate.compare')}
        </Text>
      </Column>
      <Facts
        facts={[
          [t('certificate.subject'), subject],
          [t('certificate.issuer'), issuer === subject ? undefined : issuer],
          [t('certificate.validUntil'), validUntil],
        ]}
      />
    </>
  );
}

/** Four lines of four groups, so that it can be compared by eye. */
function inBlocks(hex: string): string {
  return hex.replace(/.{4}(?!$)/g, (group, at: number) => group + (at % 16 === 12 ? '\n' : ' '));
}
