import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { createLocks } from "./locks";

export const appStorage = createAsyncStorage("settings");

export const cacheStorage = createAsyncStorage("cache");

export const exclusive = createLocks();
