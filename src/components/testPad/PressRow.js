import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getButtonName } from '../../utils/text/bindingTexts';
import { getPressName } from '../../utils/text/activityTexts';
import { Text } from '../base/Text';
import { GestureTile } from '../bindings/GestureTile';
import { Row } from '../rows/Row';
import { RowText } from '../rows/RowText';

export const PressRow = memo(function PressRow({ press, button }) {
  const { t } = useTranslation();
  const buttonName = getButtonName(t, button);
  const pressName = getPressName(t, press);
  const duration = t('common.milliseconds', { value: press.durationMs });

  return (
    <Row accessible aria-label={t('testPad.press', { button: buttonName, gesture: pressName, duration })}>
      <GestureTile gesture={press.gesture} tone="tonal" />
      <RowText title={buttonName} description={pressName} accessory={<Text variant="rowTitle">{duration}</Text>} />
    </Row>
  );
});
