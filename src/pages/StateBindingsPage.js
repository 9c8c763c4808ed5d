import { useTranslation } from 'react-i18next';

import { Note } from '../components/base/Note';
import { BindingSummary } from '../components/bindings/BindingSummary';
import { HeadlineHero } from '../components/bindings/HeadlineHero';
import { OverridesRow } from '../components/bindings/OverridesRow';
import { StackPage } from '../components/layout/StackPage';
import { RowGroup } from '../components/rows/RowGroup';
import { useConfigStore, useMissingPackages, useStatus } from '../stores/storeHooks';
import { useBlockedHeadline } from '../stores/useBlockedHeadline';
import { useOverrideFix } from '../stores/useOverrideFix';
import {
  canButtonHaveCondition,
  canConditionApply,
  findOverride,
  getConditionIcon,
  STATE_CONDITION_TYPES,
} from '../utils/configuration/conditions';
import { getButtonName, getConditionName } from '../utils/text/bindingTexts';

/** Lists the states of the phone in which one button can have bindings of its own. */
export function StateBindingsPage({ navigation, route }) {
  const { t } = useTranslation();
  const { buttonId } = route.params;
  const button = useConfigStore((state) => state.config.buttons[buttonId]);
  const status = useStatus();
  const missingPackages = useMissingPackages();
  const getOverrideFix = useOverrideFix();
  const headline = useBlockedHeadline([buttonId]) ?? {
    icon: 'clock-outline',
    title: getButtonName(t, button),
    message: t('stateBindings.explanation'),
  };

  function renderCondition(type) {
    const condition = { type };
    const isSupported = canConditionApply(button, type, status);
    const rowProps = {
      icon: getConditionIcon(condition),
      title: getConditionName(t, condition),
      isDisabled: !isSupported,
      onPress: () => navigation.navigate('Override', { buttonId, condition }),
    };
    const override = findOverride(button, condition);
    if (!override) {
      const description = t(isSupported ? 'overrides.notSet' : `conditions.${type}.unsupported`);
      return <OverridesRow key={type} {...rowProps} tone="neutral" description={description} />;
    }

    const fix = getOverrideFix(button, [override]);
    return (
      <OverridesRow key={type} {...rowProps} tone={fix ? 'error' : 'primary'} fix={fix}>
        <BindingSummary bindings={override} status={status} missingPackages={missingPackages} />
      </OverridesRow>
    );
  }

  return (
    <StackPage title={t('stateBindings.title')} onBack={navigation.goBack}>
      <HeadlineHero buttonIds={[buttonId]} headline={headline} />
      <RowGroup>
        {STATE_CONDITION_TYPES.filter((type) => canButtonHaveCondition(buttonId, type)).map(renderCondition)}
      </RowGroup>
      <Note icon="sort-variant">{t('stateBindings.precedence')}</Note>
    </StackPage>
  );
}
