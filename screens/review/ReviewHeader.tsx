import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { PageHeader } from '../../components/PageHeader';
import { LabelChip } from '../../components/prices/LabelChip';
import { Words } from '../../components/Words';
import { judgeSaved } from '../../domain/verdict';
import {
  currentTask,
  isThroughReceipt,
  type ReviewRun,
} from '../../store/capture/state';
import { useHistory } from '../../store/context';
import { findSaved } from '../../store/history/selectors';
import { layout } from '../../styles/layoutStyles';
import { useReviewStyles } from '../../styles/reviewStyles';
import { ICON_FOR } from '../capture/icons';
import { CropPreview } from './CropPreview';

export function ReviewHeader({ run }: { run: ReviewRun }): ReactElement {
  const { t } = useTranslation();
  const styles = useReviewStyles();
  const { source, editing, position, tasks, saved } = run;
  const [previous] = findSaved(useHistory(), run.over ? [] : saved.slice(-1));
  return (
    <>
      <PageHeader
        icon={ICON_FOR[editing ? 'manual' : source]}
        title={t(`review.title.${editing ? 'edit' : source}`)}
        subtitle={t(editing ? 'review.subtitleEdit' : 'review.subtitle')}
      >
        {isThroughReceipt(run) && (
          <Words kind="strong" colour="primary" style={styles.position}>
            {t('review.position', {
              position: position + 1,
              total: tasks.length,
            })}
          </Words>
        )}
      </PageHeader>
      {previous && (
        <View accessible style={[styles.formRow, layout.row]}>
          <Glyph name="check-circle-outline" size={18} />
          <Words kind="small" numberOfLines={1} style={layout.fill}>
            {t('review.saved.previous', { name: previous.product.name })}
          </Words>
          <LabelChip
            label={
              judgeSaved(previous.price, previous.product.observations).label
            }
          />
        </View>
      )}
      <CropPreview
        isLine={source === 'receipt'}
        isExpected={currentTask(run).box !== undefined}
      />
    </>
  );
}
