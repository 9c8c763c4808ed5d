import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getBindingLabel } from '../../utils/text/bindingTexts';
import { Row } from '../rows/Row';
import { RowIcon } from '../rows/RowIcon';
import { RowText } from '../rows/RowText';

/** Offers Mute microphone for calls. `callBinding` is what the gesture does during calls now, if it is set. */
export function CallOfferRow({ callBinding, onPress }) {
  const { t } = useTranslation();
  const description = callBinding
    ? t('actionPicker.callOffer.replacement', { action: getBindingLabel(t, callBinding) })
    : t('actionPicker.callOffer.description');

  return (
    <Row contentStyle={styles.content} onPress={onPress}>
      <RowIcon icon="phone-plus-outline" color="primary" />
      <RowText title={t('actionPicker.callOffer.title')} titleColor="primary" description={description} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The icon lines up with the title of the action above.
  content: { paddingLeft: 54 },
});
