/* The phone app's own Inter files, for the preview. */

@font-face {
  font-family: Inter-Regular;
  src: url('../../packages/mobile/src/assets/fonts/Inter-Regular.ttf');
  font-weight: 100 900;
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../packages/mobile/src/assets/fonts/Inter-Medium.ttf');
  font-weight: 100 900;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../packages/mobile/src/assets/fonts/Inter-SemiBold.ttf');
  font-weight: 100 900;
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../packages/mobile/src/assets/fonts/Inter-Bold.ttf');
  font-weight: 100 900;
}
