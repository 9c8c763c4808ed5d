import { useTranslation } from 'react-i18next';

import { BindingRow } from '../components/bindings/BindingRow';
import { ChordNotes } from '../components/bindings/ChordNotes';
import { HeadlineHero } from '../components/bindings/HeadlineHero';
import { PageAction } from '../components/bindings/PageAction';
import { StackPage } from '../components/layout/StackPage';
import { RowGroup } from '../components/rows/RowGroup';
import { useCommands, useConfig } from '../stores/storeHooks';
import { useBlockedHeadline } from '../stores/useBlockedHeadline';
import { useNotificationOffer } from '../stores/useNotificationOffer';
import { useProblemFix } from '../stores/useProblemFix';
import { CHORD_ICON, findChord } from '../utils/configuration/chords';
import { useCloseRoute } from '../utils/hooks/useCloseRoute';
import { formatTarget, getBindingLabel, getChordName } from '../utils/text/bindingTexts';
import { createChordHeadline } from '../utils/text/headlines';

/** Edits the action of two buttons together. The chord is stored once it has one. */
export function ChordPage({ navigation, route }) {
  const { t } = useTranslation();
  const { buttonIds } = route.params;
  const config = useConfig();
  const { confirmAndRemoveChord } = useCommands();
  const getProblemFix = useProblemFix();
  const blockedHeadline = useBlockedHeadline(buttonIds);
  const closeRoute = useCloseRoute();
  useNotificationOffer();
  const target = { buttonIds };
  const chord = findChord(config, buttonIds);
  const headline = chord
    ? (blockedHeadline ?? createChordHeadline(t, config, chord, getProblemFix))
    : { icon: CHORD_ICON, title: t('chords.pickAction'), message: formatTarget(t, config.buttons, target) };

  async function removeAndClose() {
    if (await confirmAndRemoveChord(buttonIds)) closeRoute();
  }

  return (
    <StackPage title={getChordName(t, config.buttons, buttonIds)} onBack={navigation.goBack}>
      <HeadlineHero buttonIds={buttonIds} headline={headline} />
      <RowGroup>
        <BindingRow
          icon={CHORD_ICON}
          title={t('chords.action')}
          action={chord ? getBindingLabel(t, chord.binding) : t('common.none')}
          fix={chord && getProblemFix(target, chord.binding)}
          isChanged={Boolean(chord)}
          onPress={() => navigation.navigate('ActionPicker', { target })}
        />
      </RowGroup>
      {chord && <PageAction isDestructive icon="delete-outline" label={t('chords.remove')} onPress={removeAndClose} />}
      <ChordNotes buttonIds={buttonIds} />
    </StackPage>
  );
}
