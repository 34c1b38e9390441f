@font-face {
  font-family: Inter-Regular;
  src: url('web-fonts/Inter-Regular.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('web-fonts/Inter-SemiBold.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter-Bold;
  src: url('web-fonts/Inter-Bold.woff2');
  font-display: swap;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('web-fonts/MaterialDesignIcons.woff2');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
