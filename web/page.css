@font-face {
  font-family: RobotoSlab-Regular;
  src: url('../assets/fonts/RobotoSlab-Regular.otf');
}

@font-face {
  font-family: RobotoSlab-Bold;
  src: url('../assets/fonts/RobotoSlab-Bold.otf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  overflow: hidden;
  background: #333333;
}

/* `contain` keeps modals, which are fixed to the body, within the phone's width too. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  contain: strict;
  background: #f8fbfe;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}

/* A tab or page out of view is otherwise laid out and painted in every frame, and the Tab key reaches it. */
[style*='z-index: -1'] > [aria-hidden='true'],
[aria-hidden='true'][style*='visibility: hidden'] {
  content-visibility: hidden;
}

.notice {
  margin: auto 24px;
  color: #4a4a4a;
  font: 18px/1.5 RobotoSlab-Regular;
  text-align: center;
}
