import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { WakeLock } from '../types';

export const deviceWakeLock: WakeLock = {
  acquire: activateKeepAwake,
  release: deactivateKeepAwake,
};
