import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { getBindingProblem } from '../../utils/configuration/bindings';
import { GESTURES } from '../../utils/configuration/buttons';
import { getBindingLabel } from '../../utils/text/bindingTexts';
import { Text } from '../base/Text';

/** The one-line summary of `bindings`, an object keyed by gesture. It skips the gestures that have no binding. */
export function BindingSummary({ bindings, gestures = GESTURES, status, missingPackages }) {
  const { t } = useTranslation();

  function renderAction(binding) {
    if (binding.actionType === 'default') return getBindingLabel(t, binding);
    return (
      <Text
        variant="supportingStrong"
        color={getBindingProblem(binding, status, missingPackages) ? 'error' : 'primary'}
      >
        {binding.actionType === 'none' ? t('actions.none.shortName') : getBindingLabel(t, binding)}
      </Text>
    );
  }

  return (
    <Text variant="supporting" color="onSurfaceVariant" numberOfLines={5}>
      {gestures
        .filter((gesture) => bindings[gesture])
        .map((gesture, index) => (
          <Fragment key={gesture}>
            {index > 0 && ' · '}
            {t(`gestures.${gesture}.summaryPrefix`)} {renderAction(bindings[gesture])}
          </Fragment>
        ))}
    </Text>
  );
}
