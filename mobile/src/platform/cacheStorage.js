// The default instance is the one that the library excludes from iOS backups.
export { default as cacheStorage } from '@react-native-async-storage/async-storage';
