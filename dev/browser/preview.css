@font-face {
  font-family: GeistMono-Medium;
  src: url('@expo-google-fonts/geist-mono/500Medium/GeistMono_500Medium.ttf');
}

@font-face {
  font-family: GeistMono-Bold;
  src: url('@expo-google-fonts/geist-mono/700Bold/GeistMono_700Bold.ttf');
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
