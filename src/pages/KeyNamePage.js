import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../components/base/TextField';
import { PageAction } from '../components/bindings/PageAction';
import { InputPage } from '../components/layout/InputPage';
import { PageContent } from '../components/layout/PageContent';
import { useUnsavedChanges } from '../stores/useUnsavedChanges';
import { MAX_LABEL_LENGTH } from '../utils/configuration/labels';
import { findKeyNameError, normalizeKeyName } from '../utils/text/keyNames';

/** The form for a learned key's name, below `children`. It closes its route once `onSave(label)` resolves to true. */
export function KeyNamePage({ title, initialName, usedNames, saveLabel, secondary, onSave, onBack, children }) {
  const { t } = useTranslation();
  // A pending save adds the typed name to `usedNames`.
  const [otherNames] = useState(usedNames);
  const { control, handleSubmit } = useForm({ defaultValues: { name: initialName } });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'name',
    rules: { validate: (name) => findKeyNameError(t, name, otherNames) },
  });
  const { isSaving, saveAndClose } = useUnsavedChanges(fieldState.isDirty, t('learnedKeys.discardMessage'));
  const submitName = handleSubmit(({ name }) => saveAndClose(() => onSave(normalizeKeyName(name))));

  return (
    <InputPage
      title={title}
      confirmButton={{ label: saveLabel, isDisabled: isSaving, onPress: submitName }}
      onBack={onBack}
    >
      <PageContent>
        {children}
        <TextField
          ref={ref}
          label={t('learnedKeys.name')}
          value={value}
          error={fieldState.error?.message}
          maxLength={MAX_LABEL_LENGTH}
          autoFocus={!children}
          enterKeyHint="done"
          selectTextOnFocus
          onChangeText={onChange}
          onSubmitEditing={submitName}
        />
        {secondary && <PageAction {...secondary} isDisabled={isSaving} />}
      </PageContent>
    </InputPage>
  );
}
