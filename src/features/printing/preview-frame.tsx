import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles, outlined } from '@/ui/theme';

const USUAL_WIDTH = 300;

/** The table that the paper lies on. Its content is told the width that it may fill. */
export function PreviewFrame({ children }: { children: (width: number) => ReactNode }): ReactNode {
  const { t } = useTranslation('printing');
  const styles = useStyles();
  const [width, setWidth] = useState(USUAL_WIDTH);
  return (
    <View role="group" aria-label={t('preview')} style={styles.table}>
      <View
        style={styles.content}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || USUAL_WIDTH)}
      >
        {children(width)}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  table: { ...outlined(colors), backgroundColor: colors.wash, padding: space.md },
  // The layout has already mirrored the cards for a right-to-left language.
  content: { direction: 'ltr', alignItems: 'center', gap: space.md, overflow: 'hidden' },
}));
