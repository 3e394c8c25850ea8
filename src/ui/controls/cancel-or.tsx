import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from './button';

interface Props extends Action {
  busy?: boolean;
  onCancel: () => void;
}

/** The footer of a sheet that asks before it acts. Work that has started cannot be cancelled. */
export function CancelOr({ onCancel, kind = 'primary', ...action }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button grow label={t('cancel')} disabled={action.busy} onPress={onCancel} />
      <Button grow kind={kind} {...action} />
    </>
  );
}
