import { Platform } from 'react-native';

// In debug builds, expo-modules-core warns when Expo's Babel preset has not defined this value.
process.env.EXPO_OS = Platform.OS;
