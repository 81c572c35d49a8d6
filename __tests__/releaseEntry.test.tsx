const FIREBASE_OPTIONS = { apiKey: 'key', projectId: 'demo-release', appId: 'app' };
const USER_ID = 'sam';
const TABS_BY_ROLE = {
  player: ['Today', 'Training', 'Video', 'Ask', 'Profile'],
  parent: ['Child', 'Assessments', 'Ask', 'Profile'],
  director: ['Dashboard', 'Roster', 'Video', 'Ask', 'Profile'],
};
const FIND_OPTIONS = { timeout: 30_000 };

/** Replaces the phone's networking with one that never answers, so no request leaves the process. */
class StalledRequest {
  open() {}
  setRequestHeader() {}
  send() {}
  abort() {}
}

function mockNativeModules() {
  const eventEmitter = { addListener() {}, removeListeners() {} };
  Object.assign(require('react-native').NativeModules, {
    AppleHealthKit: { isAvailable: callback => callback(null, true) },
    CreateThumbnail: {},
    NotifeeApiModule: {
      ...eventEmitter,
      getNotificationSettings: async () => ({ authorizationStatus: 1 }),
      getTriggerNotifications: async () => [],
      cancelAllNotifications: async () => {},
    },
    ReactNativeFs: {
      ...eventEmitter,
      getConstants: () => ({ DocumentDirectoryPath: '/documents', CachesDirectoryPath: '/caches' }),
      exists: async () => false,
    },
    RNHapticFeedback: { trigger() {} },
    RNShare: { getConstants: () => ({}) },
  });
  global.XMLHttpRequest = StalledRequest;
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));
}

/** Starts a new module registry, as a new process would. */
function resetProcess(firebaseOptions) {
  jest.resetModules();
  jest.doMock('../firebase.config.json', () => firebaseOptions);
  mockNativeModules();
  return require('@testing-library/react-native/pure');
}

function loadRootComponent() {
  const registerComponent = jest.fn();
  jest.spyOn(require('react-native'), 'AppRegistry', 'get').mockReturnValue({ registerComponent });
  require('../index');
  const [[appName, getComponent]] = registerComponent.mock.calls;
  expect(appName).toBe('Rallyform');
  return getComponent();
}

function openStorage(name) {
  return require('@react-native-async-storage/async-storage').createAsyncStorage(name);
}

function storeAuthUser() {
  const stsTokenManager = {
    refreshToken: 'refresh',
    accessToken: 'access',
    expirationTime: Date.now() + 3_600_000,
  };
  return openStorage('auth').setItem(
    `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`,
    JSON.stringify({ uid: USER_ID, emailVerified: true, isAnonymous: false, stsTokenManager }),
  );
}

async function storeCachedUser(role) {
  const { QueryClient } = require('@tanstack/react-query');
  const { buildUserQuery } = require('../src/db/users');
  const { buildNewUser } = require('../src/domain/account/user');
  const { openRecordCache } = require('../src/sync/recordCache');
  const user = buildNewUser(
    {
      role,
      displayName: 'Sam',
      timeZone: 'UTC',
      birthYear: 2012,
      academyId: 'academy',
      onboardingStep: 'done',
    },
    1,
  );
  const cache = await openRecordCache(openStorage('rallyform'), USER_ID, new QueryClient());
  cache.updateResult(buildUserQuery(USER_ID), { records: [{ ...user, id: USER_ID }], syncedAt: 1 });
  await cache.closeCache(false);
}

beforeEach(() => jest.useFakeTimers());

test('without a Firebase project, the release entry says what is missing', () => {
  const { render } = resetProcess({ ...FIREBASE_OPTIONS, apiKey: '', appId: '' });
  const Root = loadRootComponent();
  expect(render(<Root />).getByText(/Set apiKey and appId in firebase.config.json/)).toBeTruthy();
});

test('the release entry opens every tab from saved data without a network, and signs out', async () => {
  const consoleError = jest.spyOn(console, 'error');
  const { act, fireEvent, render } = resetProcess(FIREBASE_OPTIONS);
  const runTimers = () => act(() => jest.advanceTimersByTimeAsync(100));
  await storeAuthUser();
  const Root = loadRootComponent();
  let view;
  for (const [role, tabNames] of Object.entries(TABS_BY_ROLE)) {
    view?.unmount();
    await runTimers();
    await storeCachedUser(role);
    view = render(<Root />);
    await runTimers();
    for (const name of tabNames) {
      fireEvent.press(await view.findByLabelText(name, {}, FIND_OPTIONS));
      await runTimers();
      expect(view.getByRole('button', { name, selected: true })).toBeTruthy();
    }
  }

  fireEvent.press(view.getByText('Sign out'));
  fireEvent.press(view.getByLabelText('Sign out'));
  await runTimers();
  expect(await view.findByText('Get started', {}, FIND_OPTIONS)).toBeTruthy();
  // React logs every render error, also one that a RecoveryBoundary catches.
  expect(consoleError).not.toHaveBeenCalled();
}, 300_000);
