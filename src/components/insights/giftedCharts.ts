// Before React Native 0.87, the package's index and its BarChart throw without a native gradient
// library. These two charts need only react-native-svg.
export { LineChart } from 'react-native-gifted-charts/dist/LineChart';
export { PieChart } from 'react-native-gifted-charts/dist/PieChart';
