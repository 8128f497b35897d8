export { createAsyncStorage as createDatabase } from "@react-native-async-storage/async-storage";

/** A phone keeps an app's data until the app is removed. */
export const askToKeepData = async () => {};
