import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getButtonIcon, listBindings, PRIMARY_GESTURES } from '../../utils/configuration/buttons';
import { listAppOverrides, listStateOverrides } from '../../utils/configuration/conditions';
import { formatAppCount, formatList, getButtonName, listProblemMessages } from '../../utils/text/bindingTexts';
import { BindingSummary } from './BindingSummary';
import { Card } from './Card';

/** Returns the status line for the bindings that the summary leaves out, or null. */
function describeOtherBindings(t, button, hasChord) {
  const appCount = listAppOverrides(button).length;
  const itemIds = listStateOverrides(button).map(({ condition }) => condition.type);
  if (button.triple.actionType !== 'default') itemIds.unshift('triple');
  if (hasChord) itemIds.push('chord');
  if (itemIds.length === 0) {
    return appCount > 0 ? { icon: 'apps', text: t('buttonCard.appCount', { count: appCount }) } : null;
  }
  const items = itemIds.map((itemId) => t(`buttonCard.alsoItems.${itemId}`));
  if (appCount > 0) items.push(formatAppCount(t, appCount));
  return { icon: 'plus-circle-outline', text: t('buttonCard.also', { items: formatList(t, items) }) };
}

export const ButtonCard = memo(function ButtonCard({
  button,
  hasChord,
  isRemapped,
  isUndetectable,
  isUnchecked,
  status,
  missingPackages,
  onOpen,
}) {
  const { t } = useTranslation();
  const { buttonId } = button;
  const isHeadsetMissing = buttonId === 'headset' && !status.isHeadsetConnected;
  const statusLines = [
    button.isBroken && { icon: 'wrench-outline', text: t('buttonCard.broken') },
    isUndetectable && { icon: 'eye-off-outline', text: t('buttonCard.undetectable') },
    isUnchecked && { icon: 'help-circle-outline', text: t('buttonCard.unchecked') },
    isHeadsetMissing && { icon: 'power-plug-outline', text: t('buttonCard.noHeadset') },
    describeOtherBindings(t, button, hasChord),
    button.debounceMs > 0 && { icon: 'waveform', text: t('buttonCard.debounce') },
  ];

  return (
    <Card
      icon={getButtonIcon(buttonId)}
      name={getButtonName(t, button)}
      isActive={isRemapped}
      badgeLabel={isRemapped ? null : t('buttonCard.notRemapped')}
      problemMessages={listProblemMessages(t, listBindings(button), status, missingPackages)}
      statusLines={statusLines.filter(Boolean)}
      onPress={() => onOpen(buttonId)}
    >
      <BindingSummary bindings={button} gestures={PRIMARY_GESTURES} status={status} missingPackages={missingPackages} />
    </Card>
  );
});
