const PASSWORD_REF = 'password.0123456789abcdef';

const keychain = new Map<string, string>();
Object.assign(globalThis.expo.modules, {
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
  },
});
const { secureStore } = jest.requireActual<typeof import('./secureStore')>('./secureStore');

test('reads back a stored value', async () => {
  await secureStore.setItem(PASSWORD_REF, 'value');

  expect(await secureStore.getItem(PASSWORD_REF)).toBe('value');
});

test('returns null for a removed key', async () => {
  await secureStore.setItem(PASSWORD_REF, 'value');

  await secureStore.removeItem(PASSWORD_REF);

  expect(await secureStore.getItem(PASSWORD_REF)).toBeNull();
});
