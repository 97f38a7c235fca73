@font-face {
  font-family: Inter;
  font-weight: 300;
  src: url('@expo-google-fonts/inter/300Light/Inter_300Light.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
