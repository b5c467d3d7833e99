@font-face {
  font-family: Nunito-SemiBold;
  src: url('../../src/assets/fonts/Nunito-SemiBold.ttf');
}

@font-face {
  font-family: Nunito-ExtraBold;
  src: url('../../src/assets/fonts/Nunito-ExtraBold.ttf');
}

@font-face {
  font-family: Nunito-Black;
  src: url('../../src/assets/fonts/Nunito-Black.ttf');
}
