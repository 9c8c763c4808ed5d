import { useTranslation } from 'react-i18next';

import { VOLUME_BUTTON_IDS } from '../../utils/configuration/buttons';
import { ESSENTIAL_JOB_IDS, findJobId, isDetachable } from '../../utils/plans/jobs';
import { isVolumeDoubleTap } from '../../utils/plans/replacementTargets';
import { getButtonName } from '../../utils/text/bindingTexts';
import { Note } from '../base/Note';

const NOTE_ICONS = {
  oneStep: 'tune-vertical-variant',
  volumeDoubleTap: 'alert-outline',
  multiTapDelay: 'timer-sand',
  externalKey: 'connection',
  cameraShutter: 'camera-outline',
};

function listNoteIds(buttons, brokenButtonId, { binding, target }) {
  const { buttonId, gesture } = target;
  const jobId = findJobId(binding);
  const isKeptInCamera = ESSENTIAL_JOB_IDS.includes(jobId) && (jobId === brokenButtonId || buttons[jobId].isBroken);
  const notes = {
    // The engine never repeats volume up on Volume Down.
    oneStep: jobId === 'volume_up' && buttonId === 'volume_down' && gesture === 'long',
    volumeDoubleTap: isVolumeDoubleTap(target),
    multiTapDelay: (gesture === 'double' || gesture === 'triple') && !isVolumeDoubleTap(target),
    externalKey: isDetachable(buttons[buttonId]),
    // The engine consumes every press of a key that has a repair, so the camera app receives none.
    cameraShutter: isKeptInCamera && VOLUME_BUTTON_IDS.includes(buttonId),
  };
  return Object.keys(notes).filter((noteId) => notes[noteId]);
}

/** The side effects of the gestures in `assignments`. */
export function ReplacementNotes({ buttons, brokenButtonId, assignments }) {
  const { t } = useTranslation();
  const iconsByText = new Map(
    assignments.flatMap((assignment) => {
      const button = getButtonName(t, buttons[assignment.target.buttonId]);
      const noteIds = listNoteIds(buttons, brokenButtonId, assignment);
      return noteIds.map((noteId) => [t(`guide.notes.${noteId}`, { button }), NOTE_ICONS[noteId]]);
    }),
  );
  return [...iconsByText].map(([text, icon]) => (
    <Note key={text} icon={icon}>
      {text}
    </Note>
  ));
}
