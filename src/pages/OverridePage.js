import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/base/Banner';
import { BindingRow } from '../components/bindings/BindingRow';
import { ButtonNotes } from '../components/bindings/ButtonNotes';
import { HeadlineHero } from '../components/bindings/HeadlineHero';
import { OfferCard } from '../components/bindings/OfferCard';
import { PageAction } from '../components/bindings/PageAction';
import { SlowPressOffer } from '../components/bindings/SlowPressOffer';
import { StackPage } from '../components/layout/StackPage';
import { LinkRow } from '../components/rows/LinkRow';
import { RowGroup } from '../components/rows/RowGroup';
import { useCommands, useConfig, useMissingPackages, useStatus } from '../stores/storeHooks';
import { useBlockedHeadline } from '../stores/useBlockedHeadline';
import { useNotificationOffer } from '../stores/useNotificationOffer';
import { useProblemFix } from '../stores/useProblemFix';
import { GESTURES } from '../utils/configuration/buttons';
import { findOverride, getConditionIcon, hasScreenOffBinding } from '../utils/configuration/conditions';
import { getInheritedBinding } from '../utils/configuration/inheritedBinding';
import { useCloseRoute } from '../utils/hooks/useCloseRoute';
import { getBindingLabel, getButtonName, getConditionName } from '../utils/text/bindingTexts';

/** Edits the bindings of one button under one condition. The override is stored once it has a binding of its own. */
export function OverridePage({ navigation, route }) {
  const { t } = useTranslation();
  const { buttonId, condition } = route.params;
  const config = useConfig();
  const status = useStatus();
  const isAppMissing = useMissingPackages().has(condition.packageName);
  const { saveBinding, confirmAndRemoveOverride } = useCommands();
  const getProblemFix = useProblemFix();
  const blockedHeadline = useBlockedHeadline([buttonId]);
  const closeRoute = useCloseRoute();
  const [isCheckOfferDue, setIsCheckOfferDue] = useState(() => !hasScreenOffBinding(config));
  useNotificationOffer();

  const button = config.buttons[buttonId];
  const override = findOverride(button, condition);
  const isApp = condition.type === 'app';
  const isScreenOff = condition.type === 'screen_off';
  const isCheckOffered = isScreenOff && isCheckOfferDue && hasScreenOffBinding(config);
  const conditionName = getConditionName(t, condition);
  const getTarget = (gesture) => ({ buttonId, gesture, condition });
  const bindings = Object.fromEntries(
    GESTURES.map((gesture) => [gesture, override?.[gesture] ?? getInheritedBinding(config, getTarget(gesture))]),
  );
  const headline = blockedHeadline ?? {
    icon: getConditionIcon(condition),
    title: conditionName,
    message: isAppMissing ? t('appBindings.missingMessage') : t(`overrides.explanations.${condition.type}`),
  };

  function openScreenOffCheck() {
    setIsCheckOfferDue(false);
    navigation.navigate('ScreenOffCheck');
  }

  async function removeAndClose() {
    if (await confirmAndRemoveOverride(buttonId, condition)) closeRoute();
  }

  function renderGesture(gesture) {
    const action = getBindingLabel(t, bindings[gesture]);
    const isInherited = !override?.[gesture];
    const inheritedKey = isApp ? 'appBindings.inheritedAction' : 'overrides.inheritedAction';
    return (
      <BindingRow
        key={gesture}
        gesture={gesture}
        action={isInherited ? t(inheritedKey, { action }) : action}
        fix={getProblemFix(isInherited ? { buttonId, gesture } : getTarget(gesture), bindings[gesture])}
        isChanged={!isInherited}
        onPress={() => navigation.navigate('ActionPicker', { target: getTarget(gesture) })}
      />
    );
  }

  return (
    <StackPage title={getButtonName(t, button)} onBack={navigation.goBack}>
      <HeadlineHero buttonIds={[buttonId]} isScreenOff={isScreenOff} headline={headline} />
      {config.settings.excludedPackages.includes(condition.packageName) && (
        <Banner
          tone="error"
          icon="pause-circle"
          title={t('appBindings.excludedTitle')}
          message={t('appBindings.excludedMessage')}
          onPress={() => navigation.navigate('ExcludedApps')}
        />
      )}
      {isCheckOffered && (
        <OfferCard
          title={t('screenOffCheck.offerTitle')}
          message={t('screenOffCheck.offerMessage')}
          actionLabel={t('screenOffCheck.offerAction')}
          onAction={openScreenOffCheck}
        />
      )}
      <RowGroup title={blockedHeadline && conditionName}>{GESTURES.map(renderGesture)}</RowGroup>
      {override?.single && !override.long && (
        <SlowPressOffer
          buttonId={buttonId}
          single={bindings.single}
          long={bindings.long}
          onAccept={(binding) => saveBinding(getTarget('long'), binding)}
        />
      )}
      {isScreenOff && (
        <RowGroup>
          <LinkRow
            icon="cellphone-check"
            title={t('screenOffCheck.title')}
            description={t('screenOffCheck.description')}
            onPress={openScreenOffCheck}
          />
        </RowGroup>
      )}
      {override && (
        <PageAction
          isDestructive
          icon="delete-outline"
          label={t(isApp ? 'appBindings.remove' : 'overrides.remove')}
          onPress={removeAndClose}
        />
      )}
      <ButtonNotes
        button={{ ...button, ...bindings }}
        conditionType={condition.type}
        doubleTapMs={config.settings.doubleTapMs}
        status={status}
      />
    </StackPage>
  );
}
