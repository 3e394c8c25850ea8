import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { MAX_LOGO_BYTES, MAX_LOGO_SIDE, readLogo } from '@/hotspot/printing/logo';
import { pickFile } from '@/platform/pick-file';
import { Button } from '@/ui/controls/button';
import { errorText, ExplainedError } from '@/ui/feedback/error-text';
import { useFormat } from '@/ui/format/use-format';
import { FieldFrame } from '@/ui/forms/input';
import { useAction } from '@/ui/hooks/use-action';
import { Row } from '@/ui/layout';
import { outlined, space, themedStyles } from '@/ui/theme';
import { PRINT_COLORS } from '@/ui/theme/print-colors';

/** The value is a data URL, or empty. */
export function LogoField({
  value,
  onChange,
}: {
  value: string;
  onChange: (url: string) => void;
}): ReactNode {
  const { t } = useTranslation('site');
  const styles = useStyles();
  const limits = { limit: useFormat().bytes(MAX_LOGO_BYTES), side: MAX_LOGO_SIDE };
  const pick = useAction(async () => {
    const file = await pickFile({ maxBytes: MAX_LOGO_BYTES, mimeTypes: ['image/png', 'image/jpeg'] });
    if (file.kind === 'cancelled') return;
    const logo = file.kind === 'picked' ? readLogo(file.bytes) : file.kind;
    if (typeof logo === 'string') throw new ExplainedError(t(`logo.${logo}`, limits));
    onChange(logo.url);
  });
  return (
    <FieldFrame
      label={t('logo.label')}
      hint={t('logo.hint', limits)}
      error={pick.error ? errorText(pick.error).title : undefined}
    >
      {value !== '' && (
        <View accessible role="img" aria-label={t('logo.label')} style={styles.paper}>
          <Image source={{ uri: value }} resizeMode="contain" style={styles.picture} />
        </View>
      )}
      <Row wrap>
        <Button grow icon="image-outline" label={t('logo.choose')} busy={pick.busy} onPress={pick.start} />
        {value !== '' && <Button grow label={t('logo.remove')} onPress={() => onChange('')} />}
      </Row>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  paper: {
    ...outlined(colors),
    backgroundColor: PRINT_COLORS.paper,
    padding: space.md,
    marginBottom: space.xs,
  },
  picture: { height: 80 },
}));
