import { useTranslation } from 'react-i18next';

import { Banner } from '../components/base/Banner';
import { BindingRow } from '../components/bindings/BindingRow';
import { ButtonNotes } from '../components/bindings/ButtonNotes';
import { DebounceRows } from '../components/bindings/DebounceRows';
import { HeadlineHero } from '../components/bindings/HeadlineHero';
import { OfferCard } from '../components/bindings/OfferCard';
import { OverridesRow } from '../components/bindings/OverridesRow';
import { PageAction } from '../components/bindings/PageAction';
import { SlowPressOffer } from '../components/bindings/SlowPressOffer';
import { StackPage } from '../components/layout/StackPage';
import { LinkRow } from '../components/rows/LinkRow';
import { RowGroup } from '../components/rows/RowGroup';
import { useCommands, useConfig } from '../stores/storeHooks';
import { useBlockedHeadline } from '../stores/useBlockedHeadline';
import { useFreshStatus } from '../stores/useFreshStatus';
import { useNotificationOffer } from '../stores/useNotificationOffer';
import { useOverrideFix } from '../stores/useOverrideFix';
import { useProblemFix } from '../stores/useProblemFix';
import { getKeyDetection, PRIMARY_GESTURES } from '../utils/configuration/buttons';
import { listAppOverrides, listStateOverrides } from '../utils/configuration/conditions';
import { isLearnedKey } from '../utils/configuration/learnedKeys';
import { useCloseRoute } from '../utils/hooks/useCloseRoute';
import { isServiceRunning } from '../utils/permissions';
import { formatAppCount, formatStateConditions, getBindingLabel, getButtonName } from '../utils/text/bindingTexts';
import { createButtonHeadline } from '../utils/text/headlines';

export function ButtonDetailPage({ navigation, route }) {
  const { t } = useTranslation();
  const { buttonId } = route.params;
  const config = useConfig();
  const status = useFreshStatus();
  const commands = useCommands();
  const getProblemFix = useProblemFix();
  const getOverrideFix = useOverrideFix();
  const blockedHeadline = useBlockedHeadline([buttonId]);
  const closeRoute = useCloseRoute();
  useNotificationOffer();
  const button = config.buttons[buttonId];
  const appOverrides = listAppOverrides(button);
  const keyDetection = getKeyDetection(config, buttonId);
  const isUndetectable = keyDetection === 'undetectable';
  // No press arrives without the service, or from a button that is marked broken.
  const needsKeyDetection = keyDetection === 'unknown' && isServiceRunning(status) && !button.isBroken;

  function openEditor(name, params) {
    if (needsKeyDetection) navigation.navigate('KeyDetection', { buttonId, nextRoute: { name, params } });
    else navigation.navigate(name, params);
  }

  function changeDebounce(debounceMs) {
    commands.setDebounce(buttonId, debounceMs);
    if (button.debounceMs === 0 && needsKeyDetection) navigation.navigate('KeyDetection', { buttonId });
  }

  async function removeAndClose() {
    if (await commands.confirmAndRemoveLearnedKey(buttonId)) closeRoute();
  }

  function renderGesture(gesture, icon) {
    const target = { buttonId, gesture };
    return (
      <BindingRow
        key={gesture}
        gesture={gesture}
        icon={icon}
        action={getBindingLabel(t, button[gesture])}
        fix={getProblemFix(target, button[gesture])}
        isChanged={button[gesture].actionType !== 'default'}
        isDisabled={isUndetectable}
        onPress={() => openEditor('ActionPicker', { target })}
      />
    );
  }

  return (
    <StackPage title={getButtonName(t, button)} onBack={navigation.goBack}>
      <HeadlineHero
        buttonIds={isUndetectable ? [] : [buttonId]}
        headline={blockedHeadline ?? createButtonHeadline(t, config, buttonId, getProblemFix)}
      />
      {isUndetectable && (
        <Banner
          icon="wrench-outline"
          title={t('buttonDetail.guideTitle')}
          message={t('buttonDetail.guideMessage')}
          onPress={() => navigation.navigate('Guide')}
        />
      )}
      {button.isBroken && (
        <OfferCard
          title={t('buttonCard.broken')}
          message={t('buttonDetail.brokenMessage')}
          actionLabel={t('buttonDetail.clearMark')}
          onAction={() => commands.clearBrokenMark(buttonId)}
        />
      )}
      <RowGroup>{PRIMARY_GESTURES.map((gesture) => renderGesture(gesture))}</RowGroup>
      {!isUndetectable && (
        <SlowPressOffer
          buttonId={buttonId}
          single={button.single}
          long={button.long}
          onAccept={(binding) => commands.saveBinding({ buttonId, gesture: 'long' }, binding)}
        />
      )}
      <RowGroup>
        {renderGesture('triple', 'dots-horizontal')}
        <OverridesRow
          icon="apps"
          title={t('fields.appBindings')}
          description={formatAppCount(t, appOverrides.length)}
          fix={getOverrideFix(button, appOverrides)}
          isDisabled={isUndetectable}
          onPress={() => openEditor('AppBindings', { buttonId })}
        />
        <OverridesRow
          icon="clock-outline"
          title={t('stateBindings.title')}
          description={formatStateConditions(t, button)}
          fix={getOverrideFix(button, listStateOverrides(button))}
          isDisabled={isUndetectable}
          onPress={() => openEditor('StateBindings', { buttonId })}
        />
        <DebounceRows button={button} isDisabled={isUndetectable} onChange={changeDebounce} />
      </RowGroup>
      {isLearnedKey(buttonId) && (
        <RowGroup>
          <LinkRow
            icon="pencil-outline"
            title={t('learnedKeys.rename')}
            onPress={() => navigation.navigate('RenameButton', { buttonId })}
          />
          <LinkRow icon="delete-outline" title={t('learnedKeys.remove')} onPress={removeAndClose} />
        </RowGroup>
      )}
      <PageAction
        icon="restore"
        label={t('buttonDetail.reset')}
        onPress={() => commands.confirmAndResetButton(buttonId)}
      />
      {!isUndetectable && <ButtonNotes button={button} doubleTapMs={config.settings.doubleTapMs} status={status} />}
    </StackPage>
  );
}
