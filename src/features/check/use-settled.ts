import { useEffect, useState } from 'react';

/** Whether the text has stayed the same for so long. */
export function useSettled(text: string, ms: number): boolean {
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), ms);
    return () => clearTimeout(timer);
  }, [text, ms]);
  return settled === text;
}
