import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { WideButton } from '../../components/buttons/WideButton';
import { Callout } from '../../components/Callout';
import { PageHeight } from '../../components/Page';
import { useAttempt } from '../../hooks/useAttempt';
import {
  currentTask,
  isThroughReceipt,
  type ReviewRun,
} from '../../store/capture/state';
import { useStores } from '../../store/context';
import { layout } from '../../styles/layoutStyles';
import { useReviewStyles } from '../../styles/reviewStyles';
import { useSurfaceStyles } from '../../styles/surfaceStyles';
import { LiveVerdict } from './LiveVerdict';

/** Below this height, as with the keyboard up, the buttons share one row. */
const ROOM_TO_STACK = 700;
const MOST_OF_PAGE = 0.3;

interface Props {
  run: ReviewRun;
  onSave(): Promise<void>;
}

/** The verdict and the buttons, which stay in sight above the keyboard. */
export function ReviewFooter({ run, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useReviewStyles();
  const { capture, history } = useStores();
  const { failed, attempt } = useAttempt();
  const pageHeight = use(PageHeight);
  const stacked = pageHeight / useWindowDimensions().fontScale >= ROOM_TO_STACK;
  const { editing } = run;

  const save = (
    <WideButton
      inRow={!stacked}
      title={t('common.save')}
      onPress={() => attempt(onSave)}
    />
  );
  return (
    <View style={useSurfaceStyles().footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        style={[styles.verdictScroll, { maxHeight: pageHeight * MOST_OF_PAGE }]}
        contentContainerStyle={styles.verdict}
      >
        {failed && <Callout kind="failure">{t('common.saveFailed')}</Callout>}
        <LiveVerdict priceId={currentTask(run).id} />
      </ScrollView>
      {stacked && save}
      <View style={layout.row}>
        <WideButton
          inRow
          kind="plain"
          title={t('common.cancel')}
          onPress={capture.stop}
        />
        {editing && (
          <WideButton
            inRow
            kind="plainDanger"
            title={t('common.delete')}
            onPress={() =>
              attempt(() => history.deletePrice(editing).then(capture.stop))
            }
          />
        )}
        {isThroughReceipt(run) && (
          <WideButton
            inRow
            kind="plain"
            title={t('review.skip')}
            onPress={capture.skip}
          />
        )}
        {!stacked && save}
      </View>
    </View>
  );
}
