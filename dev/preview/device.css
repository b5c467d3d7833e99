@import './fonts.css';

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  color-scheme: dark;
  user-select: none;
}

/* These make the browser's defaults match Android's. */
* {
  scrollbar-width: none;
  outline: none;
}

textarea {
  field-sizing: content;
}
