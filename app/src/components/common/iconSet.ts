// A phone build carries the font, by the library's config plugin.
export { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
