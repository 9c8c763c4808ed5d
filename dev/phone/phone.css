html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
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
