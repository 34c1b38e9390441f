import { View } from 'react-native';

// gifted-charts imports the native gradient as it loads. Our charts are flat and never draw one.
export const LinearGradient = View;
export default View;
