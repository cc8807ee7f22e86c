@font-face {
  font-family: ionicons;
  font-display: block;
  src: url("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf");
}

.ionicon {
  position: relative;
  font-family: ionicons;
  line-height: 1.09;
  user-select: none;
}
