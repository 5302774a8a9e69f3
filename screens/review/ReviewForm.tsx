import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { currentDay } from '../../domain/days';
import { useTapPause } from '../../hooks/tapPause';
import type { Draft } from '../../review/draft';
import { confirm } from '../../review/validation';
import { currentTask, type ReviewRun } from '../../store/capture/state';
import { useStores } from '../../store/context';
import { layout } from '../../styles/layoutStyles';
import { useReviewStyles } from '../../styles/reviewStyles';
import { DateField } from './fields/DateField';
import { MerchantField } from './fields/MerchantField';
import { NoteField } from './fields/NoteField';
import { PriceField } from './fields/PriceField';
import { ProductField } from './fields/ProductField';
import { SizeField } from './fields/SizeField';
import { UnitField } from './fields/UnitField';
import { LeaveGuard } from './LeaveGuard';
import { ReviewFooter } from './ReviewFooter';
import { ReviewHeader } from './ReviewHeader';
import { useDraftForm } from './useDraftForm';
import { useRowInSight } from './useRowInSight';

/** The form's rows from the top, and the fields that each can find fault with. */
const ROWS = [
  { Row: ProductField, fields: ['product'] },
  { Row: PriceField, fields: ['price', 'currency'] },
  { Row: SizeField, fields: ['size', 'quantity'] },
  { Row: UnitField, fields: [] },
  { Row: MerchantField, fields: ['merchant'] },
  { Row: DateField, fields: ['date'] },
  { Row: NoteField, fields: ['note'] },
];

/** The one form that every price passes through: typed, scanned or edited. */
export function ReviewForm({ run }: { run: ReviewRun }): ReactElement {
  const styles = useReviewStyles();
  const { capture } = useStores();
  const task = currentTask(run);
  const [start] = useState(() => capture.store.getState().typed ?? task.draft);
  const form = useDraftForm(start, draft =>
    confirm(draft, { today: currentDay(), savedOn: run.editing?.observedOn }),
  );
  const { subscribe, setFocus } = form;
  const { scroller, row, reveal } = useRowInSight();
  useTapPause();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          capture.remember({ ...values });
          reveal();
        },
      }),
    [subscribe, capture, reveal],
  );

  // After a scan the keyboard stays down, so that the whole reading shows.
  useEffect(() => {
    if (!task.box && task.draft.price === '') {
      setFocus(task.draft.product === '' ? 'product' : 'price');
    }
  }, [task, setFocus]);

  // Focus alone does not scroll to a picker, nor to a field that already has it.
  function revealFirstProblem(errors: FieldErrors<Draft>) {
    reveal(ROWS.findIndex(({ fields }) => fields.some(name => name in errors)));
  }

  return (
    <FormProvider {...form}>
      <ScrollView
        {...scroller}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={styles.form}
      >
        <ReviewHeader run={run} />
        {ROWS.map(({ Row }, index) => (
          <View key={index} style={styles.formRow} {...row(index)}>
            <Row />
          </View>
        ))}
      </ScrollView>
      <ReviewFooter
        run={run}
        onSave={form.handleSubmit(
          entry => capture.save(task, entry),
          revealFirstProblem,
        )}
      />
      <LeaveGuard
        enabled={!run.over}
        hasWorkAhead={run.tasks.length > 1 || start !== task.draft}
        onDiscard={capture.stop}
      />
    </FormProvider>
  );
}
