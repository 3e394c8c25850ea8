import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, MostLabelZoom, type Action } from '../controls/button';
import type { IconName } from '../controls/icon';
import { Plate } from '../feedback/states';
import { Column } from '../layout';
import { Text } from '../text';
import { MOST_FRAME_ZOOM, space, themedStyles } from '../theme';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  /** The one way in. */
  action: Action;
}

/** Stands in for the whole app while it cannot open, so it needs no navigator. */
export function GateScreen({ icon, title, text, action }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={[styles.violet, { height: insets.top }]} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.scrolled}>
        <Column style={[styles.violet, styles.sign]}>
          <Plate icon={icon} />
          <Text kind="title" color="onSign" centered maxFontSizeMultiplier={MOST_FRAME_ZOOM}>
            {title}
          </Text>
        </Column>
        <Text centered aria-live="polite" style={[styles.measure, styles.words]}>
          {text}
        </Text>
      </ScrollView>
      <View style={[styles.measure, styles.footer]}>
        <MostLabelZoom value={MOST_FRAME_ZOOM}>
          <Button kind="primary" {...action} />
        </MostLabelZoom>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  scrolled: { flexGrow: 1 },
  violet: { backgroundColor: colors.sign },
  sign: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    borderBottomWidth: 4,
    borderColor: colors.mango,
  },
  measure: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  words: { padding: space.xl, paddingBottom: space.md },
  footer: { padding: space.md, paddingBottom: space.xl },
}));
