import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../base/Text';
import { GestureTile } from '../bindings/GestureTile';
import { Row } from '../rows/Row';
import { RowText } from '../rows/RowText';

export const PressRow = memo(function PressRow({ press }) {
  const { t } = useTranslation();
  const { buttonId, gesture, durationMs } = press;
  const button = t(`buttons.${buttonId}.name`);
  const duration = t('common.milliseconds', { value: durationMs });

  return (
    <Row accessible aria-label={t('testPad.press', { button, gesture: t(`gestures.${gesture}.lowerName`), duration })}>
      <GestureTile gesture={gesture} tone="tonal" />
      <RowText
        title={button}
        description={t(`gestures.${gesture}.name`)}
        accessory={<Text variant="rowTitle">{duration}</Text>}
      />
    </Row>
  );
});
