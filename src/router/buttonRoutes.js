import { AddButtonPage } from '../pages/AddButtonPage';
import { AddChordPage } from '../pages/AddChordPage';
import { AppBindingsPage } from '../pages/AppBindingsPage';
import { ButtonDetailPage } from '../pages/ButtonDetailPage';
import { ChordPage } from '../pages/ChordPage';
import { OverridePage } from '../pages/OverridePage';
import { RemovedButtonPage } from '../pages/RemovedButtonPage';
import { RenameButtonPage } from '../pages/RenameButtonPage';
import { ScreenOffCheckPage } from '../pages/ScreenOffCheckPage';
import { StateBindingsPage } from '../pages/StateBindingsPage';
import { useConfigStore } from '../stores/storeHooks';

/** Renders `Page` only while the buttons that its route names exist, since a learned key can be removed under it. */
function requireButtons(Page) {
  return function ButtonRoute(props) {
    const { buttonId, buttonIds = [buttonId] } = props.route.params;
    const hasButtons = useConfigStore((state) => buttonIds.every((id) => id in state.config.buttons));
    return hasButtons ? <Page {...props} /> : <RemovedButtonPage {...props} />;
  };
}

/** The pages that edit buttons, by route name. */
export const BUTTON_ROUTES = {
  ButtonDetail: requireButtons(ButtonDetailPage),
  AppBindings: requireButtons(AppBindingsPage),
  StateBindings: requireButtons(StateBindingsPage),
  Override: requireButtons(OverridePage),
  RenameButton: requireButtons(RenameButtonPage),
  Chord: requireButtons(ChordPage),
  AddButton: AddButtonPage,
  AddChord: AddChordPage,
  ScreenOffCheck: ScreenOffCheckPage,
};
