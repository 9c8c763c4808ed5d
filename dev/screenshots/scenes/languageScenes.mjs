import { switchToApp } from '../../browser/appSteps.mjs';

// The longest words, the Cyrillic script and a script without spaces.
const LANGUAGE_TAGS = ['de', 'ru', 'ja'];
// An open dialog keeps the language in which it opened.
const DIALOG_SCENE_PATTERN = /-(confirmation|prompt)$/;

/** The app reads the browser's languages again when it returns from the background. */
async function changeLanguage(session, languageTag) {
  await session.app.locator('body').evaluate((body, tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
  }, languageTag);
  await switchToApp(session, 'com.example.maps');
  await switchToApp(session, 'app.rebutton');
}

/** Returns the narrow scenes of `layoutScenes` in other languages. A scene's steps run in English first. */
export function listLanguageScenes(layoutScenes) {
  const narrowScenes = Object.entries(layoutScenes).filter(
    ([name]) => name.startsWith('narrow-') && !DIALOG_SCENE_PATTERN.test(name),
  );
  return Object.fromEntries(
    LANGUAGE_TAGS.flatMap((languageTag) =>
      narrowScenes.map(([name, scene]) => {
        async function prepare(session) {
          await scene.prepare?.(session);
          await changeLanguage(session, languageTag);
        }
        return [`${languageTag}-${name}`, { ...scene, prepare }];
      }),
    ),
  );
}
