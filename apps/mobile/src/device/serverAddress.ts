import { Platform } from 'react-native';
import { address } from '../../server.json';

// Where an emulator finds `npm start` on the computer that runs it.
const DEVELOPMENT_ADDRESS = `http://${Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1'}:3000`;

export const serverAddress: string =
  address.replace(/\/+$/, '') || (__DEV__ ? DEVELOPMENT_ADDRESS : '');

export const allowsPlainHttp: boolean = __DEV__;
