import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { WideButton } from '../../components/buttons/WideButton';
import { FieldPair } from '../../components/forms/FieldPair';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { currentDay } from '../../domain/days';
import { useStack } from '../../hooks/useStack';
import type { Checklist } from '../../review/checklist';
import type { Draft } from '../../review/draft';
import { confirmHeader } from '../../review/validation';
import { useCapture, useStores } from '../../store/context';
import { layout } from '../../styles/layoutStyles';
import { useReviewStyles } from '../../styles/reviewStyles';
import { useSurfaceStyles } from '../../styles/surfaceStyles';
import { ICON_FOR } from '../capture/icons';
import { ChecklistLines } from './ChecklistLines';
import { CurrencyField } from './fields/CurrencyField';
import { DateField } from './fields/DateField';
import { MerchantField } from './fields/MerchantField';
import { LeaveGuard } from './LeaveGuard';
import { useDraftForm } from './useDraftForm';

export function ChecklistScreen(): ReactElement {
  const checklist = useCapture(state => state.checklist);
  return <Page>{checklist && <ChecklistForm checklist={checklist} />}</Page>;
}

function ChecklistForm({ checklist }: { checklist: Checklist }) {
  const { t } = useTranslation();
  const styles = useReviewStyles();
  const stack = useStack();
  const { capture } = useStores();
  const scroller = useRef<ScrollView>(null);
  const form = useDraftForm(checklist.header, header =>
    confirmHeader(header, { today: currentDay() }),
  );
  const count = checklist.lines.filter(line => line.selected).length;

  // Leaving waits a render, so that the guard below has stood down.
  const [exit, setExit] = useState<'review' | 'back'>();
  useEffect(() => {
    if (exit === 'review') {
      stack.replace('Review');
    } else if (exit === 'back') {
      stack.goBack();
    }
  }, [exit, stack]);

  function review(header: Draft) {
    capture.reviewTicked(header);
    setExit('review');
  }

  return (
    <FormProvider {...form}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <PageHeader
          icon={ICON_FOR.receipt}
          title={t('capture.checklist.title')}
          subtitle={t('capture.checklist.subtitle')}
        />
        <View style={styles.formRow}>
          <MerchantField isLast />
        </View>
        <View style={styles.formRow}>
          <FieldPair>
            <DateField />

            <CurrencyField />
          </FieldPair>
        </View>
        <ChecklistLines checklist={checklist} />
      </ScrollView>
      <View style={[useSurfaceStyles().footer, layout.row]}>
        <WideButton
          inRow
          kind="plain"
          title={t('common.cancel')}
          onPress={() => setExit('back')}
        />
        <WideButton
          inRow
          title={t('capture.checklist.review', { count })}
          disabled={count === 0}
          onPress={form.handleSubmit(review, () =>
            scroller.current?.scrollTo({ y: 0 }),
          )}
        />
      </View>
      <LeaveGuard
        enabled={!exit}
        hasWorkAhead={count < checklist.lines.length}
        onDiscard={() => setExit('back')}
      />
    </FormProvider>
  );
}
