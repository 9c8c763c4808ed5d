const LAYOUTS = {
  narrow: { width: 320, height: 640 },
  'large-font': { width: 360, height: 1100, fontScale: 2 },
  landscape: { width: 844, height: 390 },
};

const SCENE_NAMES = [
  'onboarding-off',
  'buttons-problems',
  'detail-invalid',
  'detail-reset-confirmation',
  'detail-broken',
  'times-problem',
  'add-button-found',
  'chord-two-picked',
  'screen-off-check-no-press',
  'picker-current-choice',
  'picker-volume-direction',
  'picker-permission-prompt',
  'entry-link-invalid',
  'activity-entries',
  'apps-multiple-selection',
  'advanced-default',
  'test-pad-shorter-window',
  'guide-question',
  'guide-proposal',
  'guide-power-applied',
  'preset-conflict',
  'detection-not-detected',
  'test-pad-bounce',
  'restore-preview',
  'restore-applied',
  'about-admin-inactive',
];

/** Returns the main scenes of `stateScenes` again, in each of the demanding layouts. */
export function listLayoutScenes(stateScenes) {
  return Object.fromEntries(
    Object.entries(LAYOUTS).flatMap(([layoutName, { width, height, fontScale = 1 }]) =>
      SCENE_NAMES.map((sceneName) => {
        const scene = stateScenes[sceneName];
        return [
          `${layoutName}-${sceneName}`,
          { ...scene, width, height, deviceState: { ...scene.deviceState, fontScale } },
        ];
      }),
    ),
  );
}
