import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

export function getChunkImages() {
  return screen.UNSAFE_queryAllByType(Image);
}
