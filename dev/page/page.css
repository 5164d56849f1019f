@font-face {
    font-family: Inter-Regular;
    src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
    font-family: Inter-Medium;
    src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}

@font-face {
    font-family: Inter-SemiBold;
    src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

html, body, #root {
    height: 100%;
    overflow: hidden;
    background: #0b0d10;
}

#root {
    display: flex;
}
