import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type View } from 'react-native';
import { layout } from '../../styles/layoutStyles';
import { Touchable } from '../buttons/Touchable';
import { Glyph, type GlyphName } from '../Glyph';
import { Words } from '../Words';
import { FieldFrame, useBoxState, type Framing } from './FieldFrame';

interface Props {
  ref?: Ref<View>;
  frame: Framing;
  shown: string;
  icon?: GlyphName;
  renderSheet(close: () => void): ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function PickerBox({
  ref,
  frame,
  shown,
  icon = 'chevron-down',
  renderSheet,
}: Props): ReactElement {
  const { t } = useTranslation();
  const box = useBoxState(frame);
  const [open, setOpen] = useState(false);
  return (
    <FieldFrame {...frame}>
      <Touchable
        ref={ref}
        aria-label={frame.label}
        // Phones speak a button's value. ARIA allows it none.
        accessibilityValue={Platform.select({ native: { text: shown } })}
        accessibilityHint={box.hint}
        style={[box.style, layout.row]}
        onPress={() => setOpen(true)}
      >
        <Words
          kind="field"
          colour={shown ? 'text' : 'placeholder'}
          style={layout.fill}
        >
          {shown || t('review.choose')}
        </Words>
        <Glyph name={icon} size={20} />
      </Touchable>
      {open && renderSheet(() => setOpen(false))}
    </FieldFrame>
  );
}
