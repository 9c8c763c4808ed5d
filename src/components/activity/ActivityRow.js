import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACTIONS } from '../../utils/configuration/actionCatalog';
import { describeOutcome, describePress } from '../../utils/text/activityTexts';
import { Text } from '../base/Text';
import { Row } from '../rows/Row';
import { RowIcon } from '../rows/RowIcon';

const PROBLEM = { icon: 'alert-circle', tone: 'error', color: 'error' };
const createNeutralStyle = (icon) => ({ icon, tone: 'neutral', color: 'onSurfaceVariant' });

const OUTCOME_STYLES = {
  no_action: createNeutralStyle('cancel'),
  remapping_off: createNeutralStyle('toggle-switch-off-outline'),
  paused_camera: createNeutralStyle('camera-outline'),
  paused_call: createNeutralStyle('phone-outline'),
  paused_alarm: createNeutralStyle('alarm'),
  paused_excluded_app: createNeutralStyle('apps'),
  paused_pinned: createNeutralStyle('pin-outline'),
  button_disabled: createNeutralStyle('cancel'),
  contact_bounce: createNeutralStyle('waveform'),
  permission_missing: PROBLEM,
  not_installed: PROBLEM,
  refused: PROBLEM,
};

function getOutcomeStyle({ outcome, actionType }) {
  if (outcome !== 'ran') return OUTCOME_STYLES[outcome];
  const { icon } = ACTIONS[actionType];
  return actionType === 'default' ? createNeutralStyle(icon) : { icon, tone: 'tonal', color: 'primary' };
}

/** One entry of the service's recent activity. `buttons` is `config.buttons`. Each read returns new `entry` objects. */
export const ActivityRow = memo(function ActivityRow({ entry, buttons, time }) {
  const { t } = useTranslation();
  const { icon, tone, color } = getOutcomeStyle(entry);
  const { name, detail } = describePress(t, buttons, entry);

  return (
    <Row accessible>
      <RowIcon icon={icon} tone={tone} />
      <View style={styles.text}>
        <View style={styles.header}>
          <Text variant="rowTitle" style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {time}
          </Text>
        </View>
        {detail && (
          <Text variant="supporting" color="onSurfaceVariant">
            {detail}
          </Text>
        )}
        <Text variant="supportingStrong" color={color}>
          {describeOutcome(t, entry)}
        </Text>
      </View>
    </Row>
  );
}, isEqual);

const styles = StyleSheet.create({
  text: { flex: 1, gap: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: { flexShrink: 1 },
});
