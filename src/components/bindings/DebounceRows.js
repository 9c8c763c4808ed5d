import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEBOUNCE_STEP_MS, getDebounceLimits, INITIAL_DEBOUNCE_MS } from '../../utils/configuration/configSchema';
import { RowIcon } from '../rows/RowIcon';
import { SliderRow } from '../rows/SliderRow';
import { SwitchRow } from '../rows/SwitchRow';

/** The worn button filter, and its strength while it is on. `onChange` receives debounceMs, which is 0 for off. */
export function DebounceRows({ button, isDisabled, onChange }) {
  const { t } = useTranslation();
  const [draggedMs, setDraggedMs] = useState(null);
  const isOn = button.debounceMs > 0;

  function commitDebounce(debounceMs) {
    onChange(debounceMs);
    setDraggedMs(null);
  }

  return (
    <>
      <SwitchRow
        icon="waveform"
        title={t('fields.debounceMs')}
        description={t('buttonDetail.debounceDescription')}
        isOn={isOn}
        isDisabled={isDisabled && !isOn}
        onChange={(isEnabled) => onChange(isEnabled ? INITIAL_DEBOUNCE_MS : 0)}
      />
      {isOn && (
        <SliderRow
          leading={<RowIcon icon="tune-variant" />}
          title={t('buttonDetail.debounceStrength')}
          description={t('buttonDetail.debounceStrengthDescription')}
          valueMs={draggedMs ?? button.debounceMs}
          limits={getDebounceLimits(button.buttonId)}
          stepMs={DEBOUNCE_STEP_MS}
          onChange={setDraggedMs}
          onCommit={commitDebounce}
        />
      )}
    </>
  );
}
