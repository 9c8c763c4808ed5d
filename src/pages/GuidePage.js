import { useTranslation } from 'react-i18next';

import { ButtonGrid } from '../components/bindings/ButtonGrid';
import { Hero, HeroMessage } from '../components/layout/Hero';
import { StackPage } from '../components/layout/StackPage';
import { useConfig } from '../stores/storeHooks';
import { BUTTON_IDS } from '../utils/configuration/buttons';
import { listLearnedKeyIds } from '../utils/configuration/learnedKeys';
import { POWER_BUTTON_ID } from '../utils/plans/replacementPlan';
import { getButtonName } from '../utils/text/bindingTexts';

export function GuidePage({ navigation }) {
  const { t } = useTranslation();
  const config = useConfig();
  const createOption = (buttonId) => ({ buttonId, name: getButtonName(t, config.buttons[buttonId]) });
  const options = [
    ...BUTTON_IDS.map(createOption),
    { buttonId: POWER_BUTTON_ID, name: t('guide.power.name'), icon: 'power' },
    ...listLearnedKeyIds(config).map(createOption),
  ];

  return (
    <StackPage title={t('guide.title')} onBack={navigation.goBack}>
      <Hero buttonIds={[...BUTTON_IDS, POWER_BUTTON_ID]}>
        <HeroMessage icon="wrench-outline" title={t('guide.question')} message={t('guide.explanation')} />
      </Hero>
      <ButtonGrid
        options={options}
        onSelect={(brokenButtonId) => navigation.navigate('Replacement', { brokenButtonId })}
      />
    </StackPage>
  );
}
