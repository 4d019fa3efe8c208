const [AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, WHEN_UNLOCKED] = [1, 5];

/** expo-secure-store's API. `lock` is 'unlocked', 'locked' or 'restarted' (not yet unlocked). */
export function createFakeSecureStore(os) {
  const keychain = { items: new Map(), lock: 'unlocked' };

  function check(key, access) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
    if (keychain.lock === 'restarted') {
      throw new Error(os === 'ios' ? 'User interaction is not allowed.' : 'Could not decrypt.');
    }
    if (os === 'ios' && keychain.lock === 'locked' && access === WHEN_UNLOCKED) {
      throw new Error('User interaction is not allowed.');
    }
  }

  return Object.assign(keychain, {
    library: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        os === 'ios' ? AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY : undefined,
      getItem(key) {
        const item = keychain.items.get(key);
        check(key, item?.access);
        return item?.value ?? null;
      },
      setItem(key, value, { keychainAccessible: access = WHEN_UNLOCKED } = {}) {
        check(key, access);
        keychain.items.set(key, { value, access });
      },
    },
    uninstall() {
      if (os === 'android') keychain.items.clear();
    },
    restoreOntoAnotherPhone() {
      for (const [key, { access }] of keychain.items) {
        if (os === 'android' || access !== WHEN_UNLOCKED) keychain.items.delete(key);
      }
    },
  });
}
