import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Excluded from backups by AppDelegate.swift and data_extraction_rules.xml.
export const storage = createAsyncStorage('gateworth');
