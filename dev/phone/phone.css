html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

/* React Navigation lets the document scroll a card that has exactly the body's size. On a phone, a card has a fixed size. */
body {
  width: calc(100vw + 1px);
}

#root {
  display: flex;
  width: 100vw;
}

/* Android draws no persistent scroll bar, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this sets the padding of the element that measures those values. */
body > [style*='safe-area-inset'] {
  padding: 40px 0 20px !important;
}

/* Approximates Android's nonlinear font scaling. Icons keep their size, and headings and tab labels stop at 150%. */
:is(div, h1, input)[dir='auto']:not([aria-hidden]) {
  zoom: var(--font-scale);
}

:is(div, h1)[dir='auto']:is([style*='ExtraBold'], [role='tab'] *):not([aria-hidden]) {
  zoom: min(var(--font-scale), 1.5);
}
