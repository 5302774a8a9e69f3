import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSurfaceStyles } from '../styles/surfaceStyles';
import { GlyphButton } from './buttons/GlyphButton';
import { Glyph, type GlyphName } from './Glyph';
import { Heading } from './Heading';
import { Words } from './Words';

interface Props extends PropsWithChildren {
  icon: GlyphName;
  title: string;
  subtitle: string;
  /** The first screen, which has no way back. */
  isRoot?: boolean;
}

/** Its children are the actions at its right. */
export function PageHeader({
  icon,
  title,
  subtitle,
  isRoot = false,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useSurfaceStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {!isRoot && (
          <GlyphButton
            icon="arrow-left"
            label={t('common.back')}
            style={styles.backButton}
            onPress={() => navigation.goBack()}
          />
        )}
        <Glyph name={icon} size={isRoot ? 24 : 20} />
        <Heading kind={isRoot ? 'title' : 'heading'}>{title}</Heading>
        <View style={styles.endActions}>{children}</View>
      </View>
      <Words kind="small" colour="quiet" style={styles.subtitle}>
        {subtitle}
      </Words>
    </View>
  );
}
