import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { Words } from '../../components/Words';
import { LICENCES } from '../../constants/licences';
import { version } from '../../package.json';
import { layout } from '../../styles/layoutStyles';
import { useSurfaceStyles } from '../../styles/surfaceStyles';
import { DeleteAllData } from './DeleteAllData';
import { Preferences } from './Preferences';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader
        icon="cog-outline"
        title={t('settings.title')}
        subtitle={t('settings.subtitle')}
      />
      <ScrollView
        contentContainerStyle={layout.content}
        keyboardShouldPersistTaps="handled"
      >
        <Preferences />
        <Topic icon="tag-outline" title={t('settings.labels.title')}>
          <Words kind="small">{t('settings.labels.body')}</Words>
        </Topic>
        <Topic icon="shield-lock-outline" title={t('settings.privacy.title')}>
          <Words kind="small">{t('settings.privacy.body')}</Words>
        </Topic>
        <DeleteAllData />
        <Topic icon="license" title={t('settings.licences')}>
          {LICENCES.map(({ work, by, licence }) => (
            <View accessible key={work}>
              <Words kind="label">{work}</Words>
              <Words kind="small" colour="quiet">{`${by} · ${licence}`}</Words>
            </View>
          ))}
        </Topic>
        <Words kind="small" colour="quiet" style={layout.centredText}>
          {t('settings.version', { version })}
        </Words>
      </ScrollView>
    </Page>
  );
}

function Topic({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: GlyphName; title: string }>) {
  return (
    <View style={useSurfaceStyles().card}>
      <View style={layout.row}>
        <Glyph name={icon} size={20} />
        <Heading>{title}</Heading>
      </View>
      {children}
    </View>
  );
}
