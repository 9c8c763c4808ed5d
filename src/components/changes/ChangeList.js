import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeChange } from '../../utils/text/describeChange';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Row } from '../rows/Row';
import { RowGroup } from '../rows/RowGroup';
import { RowIcon } from '../rows/RowIcon';
import { RowText } from '../rows/RowText';

function ChangeRow({ change }) {
  const { t } = useTranslation();
  const { icon, title, before, after, details } = describeChange(t, change);

  return (
    <Row accessible aria-label={[t('changes.rowLabel', { title, before, after }), ...details].join('. ')}>
      <RowIcon icon={icon} tone="tonal" />
      <RowText title={title}>
        <View style={styles.values}>
          <Text variant="supporting" color="onSurfaceVariant" numberOfLines={2} style={styles.value}>
            {before}
          </Text>
          <Icon name="arrow-right" size={16} />
          <Text variant="supportingStrong" color="primary" numberOfLines={2} style={styles.value}>
            {after}
          </Text>
        </View>
        {details.map((detail, index) => (
          <Text key={index} variant="caption" color="onSurfaceVariant">
            {detail}
          </Text>
        ))}
      </RowText>
    </Row>
  );
}

export function ChangeList({ changes, isApplied }) {
  const { t } = useTranslation();
  if (changes.length === 0) return null;
  return (
    <RowGroup title={t(isApplied ? 'changes.appliedTitle' : 'changes.pendingTitle')}>
      {changes.map((change) => (
        <ChangeRow key={`${change.buttonId}.${change.field}`} change={change} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  value: { flexShrink: 1 },
});
