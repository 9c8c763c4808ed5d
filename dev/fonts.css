@font-face {
  font-family: Figtree-Regular;
  font-weight: 100 900;
  src: url('../android/app/src/main/assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  font-weight: 100 900;
  src: url('../android/app/src/main/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-ExtraBold;
  font-weight: 100 900;
  src: url('../android/app/src/main/assets/fonts/Figtree-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
