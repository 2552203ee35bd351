import fontAddress from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

document.fonts.add(
  new FontFace('MaterialDesignIcons', `url("${fontAddress}")`, { display: 'block' }),
);

export { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
