import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { usePlatform } from '../../contexts/PlatformContext';
import { useToaster } from '../../contexts/ToastContext';
import type { Refusal, Result } from '../../domain/refusal';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ConfirmedButton, type ConfirmedButtonProps } from './ConfirmedButton';
import { KeyboardPage } from './KeyboardPage';
import type { NoticeAction } from './Notice';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormDraft } from './useFormDraft';
import { usePendingGuard } from './usePendingGuard';

/** A confirmed command, such as Delete, that closes the form when it succeeds. */
export interface ClosingAction extends Omit<ConfirmedButtonProps, 'onConfirm'> {
  run: () => Promise<Result<unknown>>;
  successMessage: string;
}

interface FormPageProps<Values extends FieldValues, Saved> {
  title: string;
  form: UseFormReturn<Values>;
  /** Runs the command, which validates `values`. On a refusal the form stays as typed. */
  onSubmit: (values: Values) => Promise<Result<Saved>>;
  /** Called after a successful save has closed the form. */
  onSaved: (saved: Saved) => void;
  getRefusalAction?: (
    refusal: Refusal,
    submitAgain: () => Promise<void>,
  ) => NoticeAction | undefined;
  closingActions?: readonly ClosingAction[];
  children: ReactNode;
}

/** Gives the count of invalid fields, since the page scrolls only to the first. */
function formatRefusalSummary({ fieldErrors, message }: Refusal): string {
  if (!fieldErrors) return message;
  const errorCount = Object.keys(fieldErrors).length;
  const subject = errorCount > 1 ? `${errorCount} marked fields` : 'marked field';
  return `Not saved yet. Please check the ${subject}.`;
}

export function FormPage<Values extends FieldValues, Saved>({
  title,
  form,
  onSubmit,
  onSaved,
  getRefusalAction,
  closingActions = [],
  children,
}: FormPageProps<Values, Saved>) {
  const navigation = useNavigation();
  const { feedback } = usePlatform();
  const toaster = useToaster();
  const { isDirty } = useFormState({ control: form.control });
  const { discardSheet, bypassGuard } = useDiscardGuard(isDirty);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const runUnlessPending = usePendingGuard();
  useFormDraft(form, isDirty);

  // An earlier Undo must not stay available over a form that may edit the same record.
  useEffect(() => toaster.dismiss(), [toaster]);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => setRefusal(null) }),
    [form],
  );

  function showRefusal(nextRefusal: Refusal) {
    Object.entries(nextRefusal.fieldErrors ?? {}).forEach(([path, message], index) => {
      form.setError(path as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
    });
    setRefusal(nextRefusal);
    feedback.vibrate('error');
    feedback.announce(nextRefusal.message);
  }

  function handleResult<Value>(result: Result<Value>, onSuccess: (value: Value) => void) {
    if (!result.ok) return showRefusal(result.refusal);
    bypassGuard();
    navigation.goBack();
    onSuccess(result.value);
  }

  const submitForm = form.handleSubmit(async (values) =>
    handleResult(await onSubmit(values), onSaved),
  );

  function saveForm() {
    form.clearErrors();
    return submitForm();
  }

  const refusalAction = refusal && getRefusalAction?.(refusal, saveForm);
  const footer = (
    <>
      {refusal && (
        <ScrollView tabIndex={0} style={styles.refusal}>
          <AppText role="alert" tone="gold" bold maxScale={1.3}>
            {formatRefusalSummary(refusal)}
          </AppText>
        </ScrollView>
      )}
      {refusalAction && (
        <ActionButton
          label={refusalAction.label}
          onPress={() => runUnlessPending(refusalAction.onPress)}
        />
      )}
      <ActionButton variant="primary" label="Save" onPress={() => runUnlessPending(saveForm)} />
    </>
  );

  return (
    <KeyboardPage title={title} footer={footer} fieldErrors={refusal?.fieldErrors}>
      {children}
      {closingActions.map(({ run, successMessage, ...buttonProps }) => (
        <ConfirmedButton
          key={buttonProps.label}
          {...buttonProps}
          onConfirm={async () =>
            handleResult(await run(), () => toaster.showSuccess(successMessage))
          }
        />
      ))}
      {discardSheet}
    </KeyboardPage>
  );
}

const styles = StyleSheet.create({ refusal: { maxHeight: 130 } });
