import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getBindingProblem } from '../../utils/configuration/bindings';
import { getBindingLabel, getProblemMessage } from '../../utils/text/bindingTexts';
import { Chevron } from '../base/Chevron';
import { Text } from '../base/Text';
import { Row } from '../rows/Row';
import { RowText } from '../rows/RowText';
import { GestureTile } from './GestureTile';

const APPEARANCES = {
  unchanged: { tone: 'neutral', variant: 'supporting', color: 'onSurfaceVariant' },
  changed: { tone: 'primary', variant: 'supportingStrong', color: 'primary' },
  problem: { tone: 'error', variant: 'supportingStrong', color: 'error' },
};

/** Shows the binding of one gesture. `isInherited` marks a per-app gesture that follows the general binding. */
export function GestureRow({ gesture, binding, isInherited, isChanged, isDisabled, status, missingPackages, onPress }) {
  const { t } = useTranslation();
  const problem = getBindingProblem(binding, status, missingPackages);
  const appearance = isChanged ? APPEARANCES.changed : APPEARANCES.unchanged;
  const { tone, variant, color } = problem ? APPEARANCES.problem : appearance;
  const action = getBindingLabel(t, binding);

  return (
    <Row disabled={isDisabled} contentStyle={styles.content} onPress={onPress}>
      <GestureTile gesture={gesture} tone={tone} />
      <RowText title={t(`gestures.${gesture}.name`)} titleColor={isDisabled ? 'onSurfaceVariant' : 'onSurface'}>
        <Text variant={variant} color={color} numberOfLines={2}>
          {isInherited ? t('appBindings.inheritedAction', { action }) : action}
        </Text>
        {problem && (
          <Text variant="supporting" color="error">
            {getProblemMessage(t, binding, problem, status)}
          </Text>
        )}
      </RowText>
      {!isDisabled && <Chevron />}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 16 },
});
