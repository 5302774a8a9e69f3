import { without } from 'es-toolkit/array';
import {
  useController,
  useFormContext,
  useWatch,
  type RefCallBack,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { Framing } from '../../../components/forms/FieldFrame';
import type { Draft, DraftField, DraftFields } from '../../../review/draft';
import { useHistory } from '../../../store/context';
import type { ProductHistory } from '../../../types/history';
import { problemText, type CheckedField } from './problemText';

interface DraftFieldProps {
  ref: RefCallBack;
  value: string;
  frame: Framing;
  onChangeText(text: string): void;
}

/** Sets fields as the shopper would, which also clears their marks. */
export function useFill(): (fields: Partial<DraftFields>) => void {
  const { getFieldState, getValues, setValue, trigger } =
    useFormContext<Draft>();
  return fields => {
    const filled = Object.keys(fields) as DraftField[];
    filled.forEach(name =>
      setValue(name, fields[name] ?? '', { shouldDirty: true }),
    );
    const { marks, ...all } = getValues();
    if (filled.some(name => marks.includes(name))) {
      setValue('marks', without(marks, ...filled));
    }
    // One field can mend another, as a unit mends a size.
    const faulty = (Object.keys(all) as DraftField[]).filter(
      name => getFieldState(name).invalid,
    );
    if (faulty.length > 0) {
      trigger(faulty);
    }
  };
}

/** Binds a box to a field of the draft, with its label, mark and error. */
export function useDraftField(name: CheckedField): DraftFieldProps {
  const { t } = useTranslation();
  const { getValues } = useFormContext<Draft>();
  const { field, fieldState } = useController<Draft, CheckedField>({ name });
  const isMarked = useDraftValue('marks').includes(name);
  const fill = useFill();
  const onChangeText = (text: string) => fill({ [name]: text });
  const problem = fieldState.error?.type;

  return {
    ref: field.ref,
    value: field.value,
    onChangeText,
    frame: {
      label: t(`review.field.${name}`),
      error: problem && problemText(t, name, problem, getValues('currency')),
      onAccept: isMarked ? () => onChangeText(field.value) : undefined,
    },
  };
}

export const useDraftValue = <Name extends keyof Draft>(
  name: Name,
): Draft[Name] => useWatch<Draft>({ name }) as Draft[Name];

/** The saved product that the draft names, if it names one. */
export function useKnownProduct(): ProductHistory | undefined {
  const { products } = useHistory();
  const id = useWatch<Draft, 'product', Draft, string | null>({
    name: 'product',
    compute: name => products.named(name)?.id ?? null,
  });
  return products.get(id);
}

/** Makes the keyboard's return key move on to another field. */
export function useNext(name: CheckedField): TextInputProps {
  const { setFocus } = useFormContext<Draft>();
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(name),
  };
}
