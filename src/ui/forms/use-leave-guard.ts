import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../overlays/confirm';
import { goBack } from '../screen';

/** Asks before typed text is lost. Returns the way to leave without the question, for after a save. */
export function useLeaveGuard(dirty: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [left, setLeft] = useState(false);
  const stopGuarding = usePreventRemove(dirty && !left, ({ repeat }) => {
    void confirm({ ...t('discard', { returnObjects: true }), danger: true }).then(
      (agreed) => agreed && leave(repeat),
    );
  });
  function leave(navigate = goBack): void {
    setLeft(true);
    stopGuarding();
    navigate();
  }
  return leave;
}
