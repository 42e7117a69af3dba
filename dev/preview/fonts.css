@font-face {
    font-family: 'Barlow-Regular';
    src: url('../../assets/fonts/Barlow-Regular.ttf');
}

@font-face {
    font-family: 'Barlow-Medium';
    src: url('../../assets/fonts/Barlow-Medium.ttf');
}

@font-face {
    font-family: 'Barlow-SemiBold';
    src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}

@font-face {
    font-family: 'BarlowCondensed-SemiBold';
    src: url('../../assets/fonts/BarlowCondensed-SemiBold.ttf');
}

@font-face {
    font-family: 'BarlowCondensed-Bold';
    src: url('../../assets/fonts/BarlowCondensed-Bold.ttf');
}

@font-face {
    font-family: 'MaterialDesignIcons';
    src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
