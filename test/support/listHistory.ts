import type { Platform } from '../../src/platform/Platform';
import { createDeviceStore } from '../../src/store/createDeviceStore';

/** Reads through a new store, so that it returns only the persisted entries. */
export const listHistory = (platform: Platform) => createDeviceStore(platform).history.list();
