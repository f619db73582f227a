/* For the back office and the browser preview. Phones register these fonts natively. */
@font-face {
  font-family: DMSans-Regular;
  src: url('./DMSans-Regular.ttf');
}
@font-face {
  font-family: DMSans-Medium;
  src: url('./DMSans-Medium.ttf');
}
@font-face {
  font-family: DMSans-Bold;
  src: url('./DMSans-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
