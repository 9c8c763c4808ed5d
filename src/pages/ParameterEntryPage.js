import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Note } from '../components/base/Note';
import { TextField } from '../components/base/TextField';
import { InputPage } from '../components/layout/InputPage';
import { PageContent } from '../components/layout/PageContent';
import { useCommands, useConfig } from '../stores/storeHooks';
import { useUnsavedChanges } from '../stores/useUnsavedChanges';
import { createTextBinding } from '../utils/configuration/bindings';
import { getBinding } from '../utils/configuration/targets';
import { parseParameter } from '../utils/configuration/parameterEntry';

const INPUT_MODES = { open_link: 'url', send_broadcast: 'text' };

/** Asks for the link of "open_link" or the action name of "send_broadcast". */
export function ParameterEntryPage({ navigation, route }) {
  const { t } = useTranslation();
  const { target, actionType } = route.params;
  const { saveBinding } = useCommands();
  const currentBinding = getBinding(useConfig(), target);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: currentBinding?.actionType === actionType ? currentBinding.param : '' },
  });
  const { isSaving, saveAndClose } = useUnsavedChanges(formState.isDirty, t('parameterEntry.discardMessage'));

  function validateText(text) {
    const { error } = parseParameter(actionType, text);
    return error ? t(`parameterEntry.${actionType}.errors.${error}`) : true;
  }

  const submitForm = handleSubmit(({ text }) => {
    Keyboard.dismiss();
    const { param } = parseParameter(actionType, text);
    return saveAndClose(() => saveBinding(target, createTextBinding(actionType, param)));
  });

  return (
    <InputPage
      title={t(`actions.${actionType}.name`)}
      confirmButton={{ label: t('parameterEntry.save'), isDisabled: isSaving, onPress: submitForm }}
      onBack={navigation.goBack}
    >
      <PageContent>
        <Controller
          name="text"
          control={control}
          rules={{ validate: validateText }}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t(`parameterEntry.${actionType}.label`)}
              hint={t(`parameterEntry.${actionType}.hint`)}
              error={fieldState.error?.message}
              value={field.value}
              inputMode={INPUT_MODES[actionType]}
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="done"
              submitBehavior="submit"
              onChangeText={field.onChange}
              onSubmitEditing={submitForm}
            />
          )}
        />
        <Note>{t(`parameterEntry.${actionType}.note`)}</Note>
      </PageContent>
    </InputPage>
  );
}
