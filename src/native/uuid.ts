import { randomBytes } from 'react-native-quick-crypto';
import { v4 } from 'uuid';

export const newUuid = (): string => v4({ random: randomBytes(16) });
