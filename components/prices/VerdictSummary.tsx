import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Verdict } from '../../domain/verdict';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../styles/layoutStyles';
import { Words } from '../Words';
import { Figure } from './Figure';
import { LabelChip } from './LabelChip';
import {
  explain,
  showLabel,
  showUnitPrice,
  type MerchantNames,
} from './wording';

interface Props extends PropsWithChildren {
  verdict: Verdict;
  merchants: MerchantNames;
  kind: 'price' | 'headline';
  /** Goes before the reason. */
  preface?: string;
}

/** A unit price, its label and the reason, shown and spoken. Children are warnings. */
export function VerdictSummary({
  verdict,
  merchants,
  kind,
  preface = '',
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const unitPrice = showUnitPrice(t, verdict.price);
  const reason = preface + explain(t, verdict, merchants);
  const spoken = `${unitPrice}. ${showLabel(t, verdict.label)}. ${reason}`;
  useAnnouncement(useIsFocused() ? spoken : null);
  return (
    <>
      <View style={layout.spread}>
        <Figure kind={kind} style={layout.shrink}>
          {unitPrice}
        </Figure>
        <LabelChip label={verdict.label} />
      </View>
      {children}
      <Words kind="small">{reason}</Words>
    </>
  );
}
