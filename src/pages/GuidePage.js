import { useTranslation } from 'react-i18next';

import { Note } from '../components/base/Note';
import { ButtonGrid } from '../components/changes/ButtonGrid';
import { Hero, HeroMessage } from '../components/layout/Hero';
import { StackPage } from '../components/layout/StackPage';
import { BUTTON_IDS } from '../utils/configuration/buttons';

export function GuidePage({ navigation }) {
  const { t } = useTranslation();
  return (
    <StackPage title={t('guide.title')} onBack={navigation.goBack}>
      <Hero buttonIds={BUTTON_IDS}>
        <HeroMessage icon="wrench-outline" title={t('guide.question')} message={t('guide.explanation')} />
      </Hero>
      <ButtonGrid onSelect={(brokenButtonId) => navigation.navigate('Replacement', { brokenButtonId })} />
      <Note>{t('guide.powerButton')}</Note>
    </StackPage>
  );
}
