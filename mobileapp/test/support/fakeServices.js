import { PhonePager } from "../../src/services/phonePager";

export const TEST_USER = {
  id: "user-1",
  email: "sam@example.com",
  displayName: null,
  plan: "free",
  region: "US",
  tourDone: true,
  xp: 0,
};

/** In-memory versions of the services in src/services/phone.js. */
export function createFakeServices({ token = null } = {}) {
  let storedToken = token;
  return {
    apiUrl: "http://api.test",
    shareText: jest.fn(),
    deletePickedFiles: jest.fn(),
    tokenStore: {
      read: async () => storedToken,
      async write(nextToken) {
        storedToken = nextToken;
      },
      async clear() {
        storedToken = null;
      },
    },
    connectivity: { subscribe: () => () => {} },
    Pager: PhonePager,
    backgroundSync: { register: jest.fn() },
    reminders: {
      getPermission: jest.fn(async () => ({ isGranted: true, canAskAgain: true })),
      requestPermission: jest.fn(async () => ({ isGranted: true, canAskAgain: true })),
      openSettings: jest.fn(async () => {}),
      replaceAll: jest.fn(async () => {}),
      dismissDelivered: jest.fn(async () => {}),
      subscribeToPresses: jest.fn(() => () => {}),
    },
  };
}
