import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../api/failure';
import { askToConfirm } from '../../stores/confirmation';
import { ActionButton } from '../Buttons';
import { Notice } from '../Notice';
import { Page } from '../Page';
import type { HeaderProps } from '../PageHeader';
import type { CheckedForm } from './useCheckedForm';
import { FaultContext, useFaultScrolling } from './useFaultInView';

interface Props<Typed extends FieldValues, Checked> extends HeaderProps {
  form: CheckedForm<Typed, Checked>;
  /** What it throws is shown above the button. Returning false keeps the page open, silently. */
  onSave: (values: Checked) => unknown;
  saveLabel?: string;
  destructive?: boolean;
  /** Runs after a save, in place of going back. */
  onSaved?: () => void;
  /** A function receives `save`, for a field's `onSubmitEditing`. */
  children: ReactNode | ((save: () => void) => ReactNode);
}

/** A form with its button in a fixed footer. It asks before typed text is lost. */
export function FormPage<Typed extends FieldValues, Checked>(props: Props<Typed, Checked>) {
  const { form, onSave, saveLabel, destructive, onSaved, children, ...header } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [failure, setFailure] = useState<string>();
  const [saved, setSaved] = useState(false);
  const { isDirty, isSubmitting, submitCount } = form.formState;
  const { scrollRef, showFault } = useFaultScrolling(submitCount);

  usePreventRemove(isDirty && !saved, ({ data }) => {
    void askToConfirm({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      destructive: true,
    }).then(confirmed => confirmed && navigation.dispatch(data.action));
  });

  // Leaves only after a render without the guard above.
  useEffect(() => {
    if (saved) {
      form.reset(form.getValues());
      setSaved(false);
      if (onSaved) {
        onSaved();
      } else if (navigation.isFocused() && navigation.canGoBack()) {
        navigation.goBack();
      }
    }
  }, [saved, form, navigation, onSaved]);

  const submit = form.handleSubmit(async values => {
    setFailure(undefined);
    try {
      setSaved((await onSave(values)) !== false);
    } catch (error) {
      setFailure(describeFailure(error));
    }
  });
  const save = () => void (isSubmitting || submit());

  return (
    <Page
      {...header}
      scrollRef={scrollRef}
      footer={
        <>
          {failure !== undefined && <Notice tone="bad">{failure}</Notice>}
          <ActionButton
            label={saveLabel ?? t('save')}
            destructive={destructive}
            busy={isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      <FaultContext value={showFault}>
        {typeof children === 'function' ? children(save) : children}
      </FaultContext>
    </Page>
  );
}
