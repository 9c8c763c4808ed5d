import { useTranslation } from 'react-i18next';

import { TIMING_STEP_MS } from '../../utils/configuration/configSchema';
import { GestureTile } from '../bindings/GestureTile';
import { SliderRow } from './SliderRow';

/** The SliderRow for the timing of `gesture`. */
export function TimingRow({ gesture, ...sliderProps }) {
  const { t } = useTranslation();
  return (
    <SliderRow
      leading={<GestureTile gesture={gesture} tone="tonal" />}
      title={t(`gestures.${gesture}.name`)}
      stepMs={TIMING_STEP_MS}
      {...sliderProps}
    />
  );
}
