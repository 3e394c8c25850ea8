import { useRef } from 'react';
import { readTypedHost } from '@/hotspot/input/typed-host';
import { usualPort, type RouterForm, type TypedFields } from './router-fields';

type Switches = Partial<Pick<TypedFields, 'useHttps' | 'binaryApi' | 'allowSelfSigned'>>;

export interface ServiceChoice {
  flip: (switches: Switches) => void;
  typePort: (text: string) => void;
  /** Takes the port and the scheme out of what was typed as the host. */
  readAddress: (text: string) => void;
}

/** The address, the port and the switches fill each other in. What the operator sets by hand is obeyed. */
export function useServiceChoice({ getValues, setValue, setValues, formState }: RouterForm): ServiceChoice {
  const portTyped = useRef(false);
  const setPort = (text: string): void =>
    setValue('port', text, { shouldDirty: true, shouldValidate: formState.isSubmitted });

  function flip(switches: Switches): void {
    const before = getValues();
    const follows = before.port === '' || (!portTyped.current && before.port === usualPort(before));
    setValues({ ...switches, search: 'nowhere' }, { shouldDirty: true });
    if (follows) setPort(usualPort(getValues()));
  }

  function typePort(text: string, search: TypedFields['search'] = 'nowhere'): void {
    portTyped.current = text !== '';
    setPort(text);
    if (getValues('search') !== 'nowhere') setValue('search', search);
  }

  function readAddress(text: string): void {
    const found = readTypedHost(text);
    if (typeof found === 'string') return;
    if (found.https !== undefined) flip({ useHttps: found.https, binaryApi: false });
    if (found.port !== undefined) typePort(String(found.port), 'this-port');
  }

  return { flip, typePort: (text) => typePort(text), readAddress };
}
