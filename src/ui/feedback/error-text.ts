import { t } from 'i18next';
import { RouterError, type Failure } from '@/routeros/failure';
import { StorageError } from '@/storage/storage-error';

export interface ErrorText {
  /** What happened. */
  title: string;
  /** What to do about it. */
  text?: string;
}

/** An error whose message is already written for the person, in their language. */
export class ExplainedError extends Error {}

/** Other errors' own messages are never shown, since they could quote a secret. */
export function errorText(error: unknown): ErrorText {
  if (error instanceof RouterError) return failureText(error.failure);
  if (error instanceof StorageError) return t(`errors.storage.${error.problem}`, { returnObjects: true });
  if (error instanceof ExplainedError) return { title: error.message };
  return t('errors.unexpected', { returnObjects: true });
}

/** One line, for a place that already says what failed. */
export function errorReason(error: unknown): string {
  const { title, text } = errorText(error);
  return text ?? title;
}

export function failureText(failure: Failure): ErrorText {
  switch (failure.kind) {
    case 'refused':
    case 'forbidden':
    case 'unsupported':
      return { title: t(`errors.${failure.kind}`), text: failure.detail };
    case 'certificate':
      return t(`errors.certificate.${failure.cause}`, { returnObjects: true });
    case 'not-router':
      return t(`errors.not-router.${failure.cause}`, { returnObjects: true });
    case 'bad-reply':
      return t(`errors.bad-reply.${failure.cause}`, { returnObjects: true });
    case 'offline':
    case 'timeout':
    case 'unauthorized':
    case 'not-found':
    case 'disk-full':
    case 'cancelled':
      return t(`errors.${failure.kind}`, { returnObjects: true });
  }
}
