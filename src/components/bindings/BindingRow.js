import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chevron } from '../base/Chevron';
import { Text } from '../base/Text';
import { FixableRow } from '../rows/FixableRow';
import { Row } from '../rows/Row';
import { RowIcon } from '../rows/RowIcon';
import { RowText } from '../rows/RowText';
import { GestureTile } from './GestureTile';
import { ProblemText } from './ProblemText';

const APPEARANCES = {
  unchanged: { tone: 'neutral', variant: 'supporting', color: 'onSurfaceVariant' },
  changed: { tone: 'primary', variant: 'supportingStrong', color: 'primary' },
  problem: { tone: 'error', variant: 'supportingStrong', color: 'error' },
};

/** Shows the `action` of one binding. The row has the name and tile of `gesture`, unless `title` or `icon` is given. */
export function BindingRow({ gesture, icon, title, action, fix, isChanged, isDisabled, onPress }) {
  const { t } = useTranslation();
  const appearance = isChanged ? APPEARANCES.changed : APPEARANCES.unchanged;
  const { tone, variant, color } = fix ? APPEARANCES.problem : appearance;

  return (
    <FixableRow fix={fix}>
      <Row disabled={isDisabled} contentStyle={!icon && styles.tallContent} onPress={onPress}>
        {icon ? <RowIcon icon={icon} /> : <GestureTile gesture={gesture} tone={tone} />}
        <RowText
          title={title ?? t(`gestures.${gesture}.name`)}
          titleColor={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
        >
          <Text variant={variant} color={color} numberOfLines={2}>
            {action}
          </Text>
          <ProblemText fix={fix} />
        </RowText>
        {!isDisabled && !fix && <Chevron />}
      </Row>
    </FixableRow>
  );
}

const styles = StyleSheet.create({
  tallContent: { paddingVertical: 16 },
});
