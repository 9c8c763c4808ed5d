import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBindingProblem } from '../../utils/configuration/bindings';
import { getButtonIcon, listBindings } from '../../utils/configuration/buttons';
import { listAppOverrides } from '../../utils/configuration/conditions';
import { getProblemMessage } from '../../utils/text/bindingTexts';
import { Badge } from '../base/Badge';
import { Chevron } from '../base/Chevron';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { IconTile } from '../base/Tile';
import { StackedRow } from '../rows/Row';
import { BindingSummary } from './BindingSummary';

function listProblemMessages(t, button, status, missingPackages) {
  const messages = listBindings(button).flatMap((binding) => {
    const problem = getBindingProblem(binding, status, missingPackages);
    return problem ? [getProblemMessage(t, binding, problem, status)] : [];
  });
  return [...new Set(messages)];
}

function listStatusLines(t, button, status, isUndetectable) {
  const appCount = listAppOverrides(button).length;
  return [
    button.isBroken && { icon: 'wrench-outline', text: t('buttonCard.broken') },
    isUndetectable && { icon: 'eye-off-outline', text: t('buttonCard.undetectable') },
    button.buttonId === 'headset' &&
      !status.isHeadsetConnected && { icon: 'power-plug-outline', text: t('buttonCard.noHeadset') },
    appCount > 0 && { icon: 'apps', text: t('buttonCard.appCount', { count: appCount }) },
    button.debounceMs > 0 && { icon: 'waveform', text: t('buttonCard.debounce') },
  ].filter(Boolean);
}

export const ButtonCard = memo(function ButtonCard({
  button,
  isRemapped,
  isUndetectable,
  status,
  missingPackages,
  onOpen,
}) {
  const { t } = useTranslation();
  const { buttonId } = button;
  const problemMessages = listProblemMessages(t, button, status, missingPackages);

  return (
    <StackedRow onPress={() => onOpen(buttonId)}>
      <View style={styles.header}>
        <IconTile icon={getButtonIcon(buttonId)} tone={isRemapped ? 'primary' : 'neutral'} size={32} />
        <View style={styles.heading}>
          <Text variant="rowTitle" style={styles.name}>
            {t(`buttons.${buttonId}.name`)}
          </Text>
          {!isRemapped && <Badge label={t('buttonCard.notRemapped')} />}
        </View>
        <Chevron />
      </View>
      <BindingSummary bindings={button} status={status} missingPackages={missingPackages} />
      {problemMessages.length > 0 && (
        <View style={styles.problems}>
          {problemMessages.map((message) => (
            <Badge key={message} tone="error" icon="alert-circle" label={message} />
          ))}
        </View>
      )}
      {listStatusLines(t, button, status, isUndetectable).map(({ icon, text }) => (
        <View key={icon} style={styles.statusLine}>
          <Icon name={icon} size={16} />
          <Text variant="supportingStrong" color="onSurfaceVariant" style={styles.statusText}>
            {text}
          </Text>
        </View>
      ))}
    </StackedRow>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  name: { flexGrow: 1, flexShrink: 1 },
  problems: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flex: 1 },
});
