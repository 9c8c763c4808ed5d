import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeChange } from '../../utils/text/describeChange';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Row } from '../rows/Row';
import { RowIcon } from '../rows/RowIcon';
import { RowText } from '../rows/RowText';

/** No text is ellipsized, because its end can be the package name or the address that the user must see. */
export function ChangeRow({ change, appNames }) {
  const { t } = useTranslation();
  const { icon, details, ...texts } = describeChange({ t, appNames }, change);
  const summary = t(texts.condition ? 'changes.conditionRowLabel' : 'changes.rowLabel', texts);

  return (
    <Row accessible aria-label={[summary, ...details].join('\n')}>
      <RowIcon icon={icon} tone="tonal" />
      <RowText title={texts.title} description={texts.condition} descriptionColor="onSurface">
        <View style={styles.values}>
          <Text variant="supporting" color="onSurfaceVariant" style={styles.value}>
            {texts.before}
          </Text>
          <Icon name="arrow-right" size={16} />
          <Text variant="supportingStrong" color="primary" style={styles.value}>
            {texts.after}
          </Text>
        </View>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="onSurfaceVariant">
            {detail}
          </Text>
        ))}
      </RowText>
    </Row>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  value: { flexShrink: 1 },
});
