import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '../../components/Callout';
import { CheckMark } from '../../components/forms/CheckMark';
import { Glyph } from '../../components/Glyph';
import { ListRow } from '../../components/ListRow';
import { Figure } from '../../components/prices/Figure';
import { showContents } from '../../components/prices/wording';
import { Words } from '../../components/Words';
import { showAmount } from '../../domain/money';
import type { Checklist } from '../../review/checklist';
import { useStores } from '../../store/context';
import { layout } from '../../styles/layoutStyles';
import { useReviewStyles } from '../../styles/reviewStyles';
import { useDraftValue } from './fields/useDraftField';

export function ChecklistLines({
  checklist,
}: {
  checklist: Checklist;
}): ReactElement {
  const { lines, totals } = checklist;
  const { t } = useTranslation();
  const styles = useReviewStyles();
  const currency = useDraftValue('currency');
  return (
    <>
      {totals && (
        <View style={styles.formRow}>
          <Callout kind={totals.agree ? 'fine' : 'warning'}>
            {t(`capture.checklist.${totals.agree ? 'addsUp' : 'differs'}`, {
              printed: showAmount(totals.printed, currency),
              ofLines: showAmount(totals.ofLines, currency),
            })}
          </Callout>
        </View>
      )}
      <TickRow target="all" ticked={lines.every(line => line.selected)}>
        <Words kind="strong" colour="primary">
          {t('capture.checklist.selectAll')}
        </Words>
      </TickRow>
      {lines.map(({ name, amount, quantity, size, check, selected }, index) => (
        <TickRow key={index} target={index} ticked={selected}>
          <View style={layout.spreadStart}>
            <Words colour={name ? 'text' : 'quiet'}>
              {name ?? t('capture.checklist.unnamed')}
            </Words>
            {(size !== null || quantity > 1) && (
              <Words kind="small" colour="quiet">
                {showContents(t, quantity, size)}
              </Words>
            )}
          </View>
          {check.includes('amount') && <CheckMark />}
          <Figure style={layout.spreadEnd}>
            {showAmount(amount, currency)}
          </Figure>
        </TickRow>
      ))}
    </>
  );
}

function TickRow({
  target,
  ticked,
  children,
}: PropsWithChildren<{ target: number | 'all'; ticked: boolean }>) {
  const { capture } = useStores();
  return (
    <ListRow
      role="checkbox"
      aria-checked={ticked}
      onPress={() => capture.tick(target, !ticked)}
    >
      <View style={layout.row}>
        <Glyph
          name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
        />
        <View style={[layout.fill, layout.spread]}>{children}</View>
      </View>
    </ListRow>
  );
}
