import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonGrid } from '../components/bindings/ButtonGrid';
import { ChordNotes } from '../components/bindings/ChordNotes';
import { Hero, HeroMessage } from '../components/layout/Hero';
import { PageFooter } from '../components/layout/PageFooter';
import { StackPage } from '../components/layout/StackPage';
import { useConfig } from '../stores/storeHooks';
import { isButtonUsable } from '../utils/configuration/buttons';
import { CHORD_ICON, findChord } from '../utils/configuration/chords';
import { formatTarget, getBindingLabel, getButtonName } from '../utils/text/bindingTexts';

function describeSelection(t, config, buttonIds, chord) {
  if (chord) {
    const message = t('chords.existingMessage', { action: getBindingLabel(t, chord.binding) });
    return { title: t('chords.existingTitle'), message };
  }
  if (buttonIds.length === 0) return { title: t('chords.pickFirst'), message: t('chords.explanation') };
  if (buttonIds.length === 1) return { title: t('chords.pickSecond'), message: t('chords.explanation') };
  return { title: t('chords.pickAction'), message: formatTarget(t, config.buttons, { buttonIds }) };
}

/** Picks the two buttons of a chord. */
export function AddChordPage({ navigation }) {
  const { t } = useTranslation();
  const config = useConfig();
  const [buttonIds, setButtonIds] = useState([]);
  const chord = findChord(config, buttonIds);
  const options = Object.values(config.buttons).map((button) => ({
    buttonId: button.buttonId,
    name: getButtonName(t, button),
    isDisabled: !isButtonUsable(config, button.buttonId),
  }));

  // A third button replaces the earlier of the two.
  function toggleButton(buttonId) {
    const otherIds = buttonIds.filter((id) => id !== buttonId);
    setButtonIds(buttonIds.includes(buttonId) ? otherIds : [...otherIds.slice(-1), buttonId]);
  }

  function chooseAction() {
    navigation.replace('Chord', { buttonIds });
    navigation.navigate('ActionPicker', { target: { buttonIds } });
  }

  const primary = {
    label: t(chord ? 'chords.changeAction' : 'chords.chooseAction'),
    isDisabled: buttonIds.length < 2,
    onPress: chooseAction,
  };

  return (
    <StackPage title={t('chords.title')} footer={<PageFooter primary={primary} />} onBack={navigation.goBack}>
      <Hero buttonIds={buttonIds}>
        <HeroMessage icon={CHORD_ICON} {...describeSelection(t, config, buttonIds, chord)} />
      </Hero>
      <ButtonGrid options={options} selectedIds={buttonIds} onSelect={toggleButton} />
      <ChordNotes buttonIds={buttonIds} hasUnusableButton={options.some(({ isDisabled }) => isDisabled)} />
    </StackPage>
  );
}
