import { screen } from '@testing-library/react-native';
import { StyleSheet, useColorScheme } from 'react-native';

import { createConfig } from '../support/createConfig';
import { getContrastRatio, MIN_CONTRAST_RATIO } from '../support/getContrastRatio';
import { renderApp } from '../support/renderApp';
import { openTab, pressButtons } from '../support/userActions';

const OPTIONS = {
  config: createConfig({ volume_up: { double: 'next_track', long: 'screen_off' } }),
  status: { deviceAdmin: false, hasFlash: false },
};

function findStyleValue(element, name) {
  const value = typeof element.type === 'string' && StyleSheet.flatten(element.props.style)?.[name];
  return value && value !== 'transparent' ? value : findStyleValue(element.parent, name);
}

/** Includes the pages below the current one, which stay mounted. */
function listLowContrastTexts() {
  return screen
    .getAllByText(/\w/, { includeHiddenElements: true })
    .map((text) => ({
      text: text.props.children,
      color: findStyleValue(text, 'color'),
      backgroundColor: findStyleValue(text, 'backgroundColor'),
    }))
    .filter(({ color, backgroundColor }) => getContrastRatio(color, backgroundColor) < MIN_CONTRAST_RATIO);
}

describe.each(['light', 'dark'])('in the %s theme', (colorScheme) => {
  beforeEach(() => useColorScheme.mockReturnValue(colorScheme));

  test.each([
    ['Buttons', ['Volume Up', 'Long press']],
    ['Buttons', ['Fix a broken button', 'Back']],
    ['Advanced', ['Test Pad']],
    ['About', ['Device admin']],
  ])('every text from %s through %j has enough contrast', async (tabName, buttonNames) => {
    await renderApp(OPTIONS);
    await openTab(tabName);

    await pressButtons(...buttonNames);

    expect(listLowContrastTexts()).toEqual([]);
  });
});
