import { Linking } from 'react-native';
import { getSignInLinkStore } from '../../../sync/account/signInLinks';
import { createNativeAccountServices } from '..';

const buildUrl = code => `rallyform://sign-in?email=ana%40example.com&purpose=signIn&code=${code}`;

test('the launch URL is delivered once, and later URLs as they arrive', async () => {
  Linking.getInitialURL.mockResolvedValue(buildUrl('111111'));
  const store = getSignInLinkStore(createNativeAccountServices().deepLinks);
  const mountSubscriber = () => {
    store.subscribe(jest.fn());
    return new Promise(resolve => setTimeout(resolve));
  };
  await mountSubscriber();
  expect(store.getLink()).toEqual({ email: 'ana@example.com', purpose: 'signIn', code: '111111' });
  store.clearLink();
  await mountSubscriber();
  expect(store.getLink()).toBeNull();

  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  emitUrl({ url: buildUrl('222222') });
  emitUrl({ url: 'rallyform://unknown' });
  expect(store.getLink().code).toBe('222222');
});
