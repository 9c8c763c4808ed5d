import { useTranslation } from 'react-i18next';

import { findJobId, isDetachable } from '../../utils/plans/jobs';
import { isVolumeDoubleTap } from '../../utils/plans/replacementTargets';
import { getButtonName } from '../../utils/text/bindingTexts';
import { Note } from '../base/Note';

const NOTE_ICONS = {
  oneStep: 'tune-vertical-variant',
  volumeDoubleTap: 'alert-outline',
  multiTapDelay: 'timer-sand',
  externalKey: 'connection',
};

function listNoteIds(buttons, { binding, target }) {
  const { buttonId, gesture } = target;
  const notes = {
    // The engine never repeats volume up on Volume Down.
    oneStep: findJobId(binding) === 'volume_up' && buttonId === 'volume_down' && gesture === 'long',
    volumeDoubleTap: isVolumeDoubleTap(target),
    multiTapDelay: (gesture === 'double' || gesture === 'triple') && !isVolumeDoubleTap(target),
    externalKey: isDetachable(buttons[buttonId]),
  };
  return Object.keys(notes).filter((noteId) => notes[noteId]);
}

/** The side effects of the gestures in `assignments`. */
export function ReplacementNotes({ buttons, assignments }) {
  const { t } = useTranslation();
  return assignments.flatMap((assignment, index) =>
    listNoteIds(buttons, assignment).map((noteId) => (
      <Note key={`${index}.${noteId}`} icon={NOTE_ICONS[noteId]}>
        {t(`guide.notes.${noteId}`, { button: getButtonName(t, buttons[assignment.target.buttonId]) })}
      </Note>
    )),
  );
}
