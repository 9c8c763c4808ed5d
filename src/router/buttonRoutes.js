import { AppBindingDetailPage } from '../pages/AppBindingDetailPage';
import { AppBindingsPage } from '../pages/AppBindingsPage';
import { ButtonDetailPage } from '../pages/ButtonDetailPage';

/** The pages that edit buttons, by route name. */
export const BUTTON_ROUTES = {
  ButtonDetail: ButtonDetailPage,
  AppBindings: AppBindingsPage,
  Override: AppBindingDetailPage,
};
