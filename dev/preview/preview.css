@font-face {
  font-family: 'NotoSansJP-Regular';
  src: url('../../assets/fonts/NotoSansJP-Regular.ttf');
}
@font-face {
  font-family: 'NotoSansJP-Bold';
  src: url('../../assets/fonts/NotoSansJP-Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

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

/* As on a phone, a drag is a gesture and selects no text. */
body {
  user-select: none;
}

/* A phone draws neither scroll bars that take up width nor a browser's focus ring on a text field. */
body * {
  scrollbar-width: none;
}
body input,
body textarea {
  outline: none;
}

#panel {
  display: none;
}

@media (min-width: 860px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #dfe3ec;
  }

  /* The body is the phone, so that the sheets, which mount on it, stay inside the frame. */
  body {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid #0e172b;
    border-radius: 32px;
    contain: paint;
  }

  #panel {
    display: flex;
    flex-direction: column;
    gap: 12px;
    width: 380px;
    height: min(860px, 100vh - 24px);
    overflow-y: auto;
    color: #0e172b;
    font:
      13px/1.5 'NotoSansJP-Regular',
      sans-serif;
  }
}

#panel section {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 8px;
  background: #fff;
}
#panel h2 {
  margin: 0;
  color: #1f3a89;
  font:
    14px 'NotoSansJP-Bold',
    sans-serif;
}
#panel .controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
}
#panel .label {
  min-width: 96px;
  color: #5b6475;
}
#panel button,
#panel input {
  padding: 3px 10px;
  border: 1px solid #c4d4ff;
  border-radius: 14px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
#panel button[aria-pressed='true'] {
  border-color: #1f3a89;
  background: #1f3a89;
  color: #fff;
}
#panel ul,
#panel pre {
  max-height: 200px;
  margin: 0;
  padding: 8px;
  overflow: auto;
  border-radius: 6px;
  background: #f6f7fb;
  font-size: 12px;
  list-style: none;
  white-space: pre-wrap;
}
