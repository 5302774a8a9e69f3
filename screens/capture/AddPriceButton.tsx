import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/buttons/Touchable';
import { Glyph } from '../../components/Glyph';
import { MenuRow } from '../../components/overlays/MenuRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useProductStyles } from '../../styles/productStyles';
import { ICON_FOR } from './icons';
import { useStartCapture } from './useStartCapture';

const WAYS = ['tag', 'receipt', 'manual'] as const;

export function AddPriceButton(): ReactElement {
  const { t } = useTranslation();
  const start = useStartCapture();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('products.addPrice')}
        style={useProductStyles().addButton}
        onPress={() => setOpen(true)}
      >
        <Glyph name="plus" size={30} colour="onPrimary" />
      </Touchable>
      {open && (
        <Sheet title={t('capture.menu')} onClose={() => setOpen(false)}>
          {WAYS.map(way => (
            <MenuRow
              key={way}
              icon={ICON_FOR[way]}
              title={t(`capture.way.${way}`)}
              detail={t(`capture.wayDetail.${way}`)}
              onPress={() => {
                setOpen(false);
                start(way);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
