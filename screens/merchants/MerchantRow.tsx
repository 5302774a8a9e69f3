import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlyphButton } from '../../components/buttons/GlyphButton';
import { Words } from '../../components/Words';
import { layout } from '../../styles/layoutStyles';
import { useSurfaceStyles } from '../../styles/surfaceStyles';
import type { MerchantUse } from '../../types/history';

interface Props {
  merchant: MerchantUse;
  onRename(): void;
  onDelete(): void;
}

export function MerchantRow({
  merchant,
  onRename,
  onDelete,
}: Props): ReactElement {
  const { name, priceCount } = merchant;
  const { t } = useTranslation();
  const styles = useSurfaceStyles();
  return (
    <View style={[styles.listRow, layout.row]}>
      <View accessible role="group" style={layout.fill}>
        <Words kind="strong">{name}</Words>
        <Words kind="small" colour="quiet">
          {t('prices.count', { count: priceCount })}
        </Words>
      </View>
      <View style={styles.endActions}>
        <GlyphButton
          icon="pencil-outline"
          label={t('merchants.renameNamed', { name })}
          onPress={onRename}
        />
        <GlyphButton
          icon="trash-can-outline"
          label={t('merchants.deleteNamed', { name })}
          onPress={onDelete}
        />
      </View>
      <View style={styles.hairline} />
    </View>
  );
}
