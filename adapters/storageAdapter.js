import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Excluded from backups by AppDelegate.swift and Android's backup rules.
export const storage = createAsyncStorage('gateworth');
