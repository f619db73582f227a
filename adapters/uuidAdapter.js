// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { v4 } from 'uuid';

export const createUuid = () => v4();
