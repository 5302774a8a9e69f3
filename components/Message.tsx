import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '../styles/layoutStyles';
import { useSurfaceStyles } from '../styles/surfaceStyles';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

interface Props extends PropsWithChildren {
  icon: GlyphName;
  title: string;
  detail?: string;
}

/** Stands in for content that is not there. Its children are what to do next. */
export function Message({
  icon,
  title,
  detail,
  children,
}: Props): ReactElement {
  const styles = useSurfaceStyles();
  return (
    <ScrollView
      contentContainerStyle={styles.message}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.messageCircle}>
        <Glyph name={icon} size={34} />
      </View>
      <Words kind="heading" aria-live="polite" style={layout.centredText}>
        {title}
      </Words>
      {detail !== undefined && (
        <Words colour="quiet" style={layout.centredText}>
          {detail}
        </Words>
      )}
      <View style={styles.messageActions}>{children}</View>
    </ScrollView>
  );
}
