import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { layout } from '../styles/layoutStyles';
import { usePalette } from '../styles/stylesFor';
import { useSurfaceStyles } from '../styles/surfaceStyles';
import { INK_ON } from '../styles/tones';
import { Touchable } from './buttons/Touchable';
import { Glyph } from './Glyph';
import { Words } from './Words';

const LOOK = {
  fine: { tone: 'good', icon: 'check-circle-outline' },
  warning: { tone: 'check', icon: 'alert-outline' },
  failure: { tone: 'expensive', icon: 'alert-circle-outline' },
} as const;

interface Props {
  kind: keyof typeof LOOK;
  action?: { title: string; onPress(): void };
  children: string;
}

export function Callout({ kind, action, children }: Props): ReactElement {
  const { tone, icon } = LOOK[kind];
  const backgroundColor = usePalette()[tone];
  const styles = useSurfaceStyles();
  useAnnouncement(children);
  return (
    <View role="alert" style={[styles.callout, { backgroundColor }]}>
      <Glyph name={icon} size={18} colour={INK_ON[tone]} />
      <Words kind="small" colour={INK_ON[tone]} style={layout.fill}>
        {children}
      </Words>
      {action && (
        <Touchable style={styles.calloutAction} onPress={action.onPress}>
          <Words kind="label" colour={INK_ON[tone]} style={styles.underlined}>
            {action.title}
          </Words>
        </Touchable>
      )}
    </View>
  );
}
