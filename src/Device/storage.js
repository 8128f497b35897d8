import { createDatabase } from "./database";
import { createLocks } from "./locks";

export const appStorage = createDatabase("settings");

export const cacheStorage = createDatabase("cache");

export const exclusive = createLocks();
