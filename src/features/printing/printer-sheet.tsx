import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readTypedHost, writeHost } from '@/hotspot/input/typed-host';
import type { NearbyDevice } from '@/platform/bluetooth/types';
import type { DirectPrinter, ReceiptPrinter } from '@/storage/tables/print-choices';
import { Button } from '@/ui/controls/button';
import { Chips } from '@/ui/controls/chips';
import { FieldFrame, Input } from '@/ui/forms/input';
import { useAbortable } from '@/ui/hooks/use-abortable';
import { useAction } from '@/ui/hooks/use-action';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { PrinterNotice } from './printer-notice';

const USUAL_PORT = 9100;
const KINDS = ['network', 'bluetooth', 'system'] as const;

function printerName(printer: DirectPrinter): string {
  return printer.kind === 'network' ? writeHost(printer.host, printer.port, USUAL_PORT) : printer.name;
}

interface Props {
  printer: ReceiptPrinter | undefined;
  onChoose: (printer: ReceiptPrinter) => void;
}

function NetworkPrinter({ printer, onChoose }: Props): ReactNode {
  const { t } = useTranslation('printing');
  const [typed, setTyped] = useState(printer?.kind === 'network' ? printerName(printer) : '');
  const [invalid, setInvalid] = useState(false);
  const use = (): void => {
    const found = readTypedHost(typed);
    if (typeof found === 'string') setInvalid(true);
    else onChoose({ kind: 'network', host: found.host, port: found.port ?? USUAL_PORT });
  };
  const label = t('printer.address');
  return (
    <>
      <FieldFrame
        label={label}
        hint={t('printer.addressHint')}
        error={invalid ? t('printer.badAddress') : undefined}
      >
        <Input
          label={label}
          inputMode="url"
          value={typed}
          invalid={invalid}
          onChangeText={setTyped}
          onSubmitEditing={use}
        />
      </FieldFrame>
      <Button kind="primary" label={t('printer.use')} onPress={use} />
    </>
  );
}

function BluetoothPrinter({ onChoose }: Props): ReactNode {
  const { t } = useTranslation('printing');
  const [found, setFound] = useState<NearbyDevice[]>();
  const scanning = useAbortable();
  const scan = useAction(async () => {
    const signal = scanning.begin();
    setFound([]);
    const { bluetooth } = await import('@/platform/bluetooth');
    await bluetooth.scan((device) => setFound((earlier = []) => [...earlier, device]), signal);
  });
  return (
    <>
      <Text kind="small" color="muted">
        {t('printer.scanHint')}
      </Text>
      {found?.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="printer-pos-outline"
          title={name}
          subtitle={id}
          onPress={() => onChoose({ kind: 'bluetooth', id, name })}
        />
      ))}
      {found?.length === 0 && !scan.busy && !scan.error && (
        <Text kind="strong">{t('printer.noneFound')}</Text>
      )}
      <PrinterNotice error={scan.error} />
      <Button
        kind="primary"
        icon="bluetooth"
        label={t('printer.scan')}
        busy={scan.busy}
        onPress={scan.start}
      />
    </>
  );
}

function SystemPrinter({ onChoose }: Props): ReactNode {
  const { t } = useTranslation('printing');
  return (
    <>
      <Text kind="small" color="muted">
        {t('printer.systemHint')}
      </Text>
      <Button kind="primary" label={t('printer.useSystem')} onPress={() => onChoose({ kind: 'system' })} />
    </>
  );
}

const FORMS = { network: NetworkPrinter, bluetooth: BluetoothPrinter, system: SystemPrinter };

export function PrinterSheet({ onClose, ...props }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('printing');
  const [kind, setKind] = useState(props.printer?.kind ?? 'network');
  const Form = FORMS[kind];
  const options = KINDS.map((value) => ({ value, label: t(`printer.${value}`) }));
  return (
    <Sheet title={t('printer.label')} onClose={onClose}>
      <Chips label={t('printer.connection')} options={options} selected={[kind]} onPress={setKind} />
      <Form {...props} />
    </Sheet>
  );
}

/** Names the saved printer, and opens the sheet when pressed. */
export function PrinterRow({
  printer,
  onPress,
}: Pick<Props, 'printer'> & { onPress: () => void }): ReactNode {
  const { t } = useTranslation('printing');
  const chosen = printer?.kind === 'system' ? t('printer.system') : printer && printerName(printer);
  return (
    <Tile flush>
      <ListRow
        icon="printer-pos-outline"
        title={t('printer.label')}
        subtitle={chosen ?? t('printer.none')}
        onPress={onPress}
      />
    </Tile>
  );
}
