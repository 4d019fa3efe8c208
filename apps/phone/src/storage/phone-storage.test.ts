import { STORE_NAMES } from '@debris/client/ports/storage';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeFileSystem } from '../../../../test/phone/fakes/file-system';
import { createFakeMmkv } from '../../../../test/phone/fakes/mmkv';
import { createFakeSecureStore } from '../../../../test/phone/fakes/secure-store';
import { beginInstallation, KeyUnavailableError, openPhoneStorage } from './phone-storage';

describe.each(['ios', 'android'])('storage on %s', (os) => {
  function createPhone() {
    const disk = createFakeFileSystem();
    onTestFinished(disk.remove);
    const keychain = createFakeSecureStore(os);
    const parts = {
      mmkv: { createMMKV: vi.fn(createFakeMmkv(disk).createMMKV) },
      secureStore: keychain.library,
      fileSystem: disk.library,
      random: crypto,
      reporter: { report: vi.fn() },
    };
    return { disk, keychain, parts, open: () => openPhoneStorage(parts) };
  }

  function createPhoneWithData() {
    const phone = createPhone();
    const storage = phone.open();
    storage.stores.own.set('ticket', 'unsent');
    storage.secrets.set('session/token', 'the-token');
    return { ...phone, storage };
  }

  it('keeps separate stores and the secrets across a restart', () => {
    const { open, storage, parts } = createPhoneWithData();
    storage.stores.cache.set('gone', 'soon');
    storage.stores.cache.delete('gone');
    storage.secrets.set('gone', 'soon');
    storage.secrets.delete('gone');
    const { stores, secrets } = open();
    expect(STORE_NAMES.map((name) => stores[name].keys())).toEqual([[], ['ticket'], [], []]);
    expect([secrets.get('session/token'), secrets.get('gone')]).toEqual(['the-token', undefined]);
    expect(parts.reporter.report).not.toHaveBeenCalled();
  });

  it('opens every store with a full AES-256 key, in the folder that backups skip', () => {
    const { parts, disk } = createPhoneWithData();
    expect(parts.mmkv.createMMKV.mock.calls.flat()).toEqual(
      STORE_NAMES.map((id) => ({
        id,
        path: expect.stringContaining('/Documents/data/'),
        encryptionKey: expect.stringMatching(/^[!-~]{32}$/),
        encryptionType: 'AES-256',
        recoveryStrategy: 'recover-on-error',
      })),
    );
    expect(JSON.stringify(disk.files())).not.toContain('the-token');
  });

  it('never leaves a value as the only key of its store', () => {
    const { parts } = createPhoneWithData();
    expect(parts.mmkv.createMMKV.mock.results[1].value.getAllKeys()).toHaveLength(2);
  });

  it('opens while the phone is locked, for background sync', () => {
    const { open, keychain } = createPhoneWithData();
    keychain.lock = 'locked';
    expect(open().secrets.get('session/token')).toBe('the-token');
  });

  it('retries a secure storage read that fails once', () => {
    const { open, keychain } = createPhoneWithData();
    vi.spyOn(keychain.library, 'getItem').mockImplementationOnce(() => {
      throw new Error('Keystore operation failed');
    });
    expect(open().secrets.get('session/token')).toBe('the-token');
  });

  it('touches nothing while the key cannot be read, and opens once it can', () => {
    const { open, keychain, disk } = createPhoneWithData();
    const before = structuredClone([disk.files(), keychain.items]);
    keychain.lock = 'restarted';
    expect(open).toThrow(KeyUnavailableError);
    expect([disk.files(), keychain.items]).toEqual(before);
    keychain.lock = 'unlocked';
    expect(open().stores.own.get('ticket')).toBe('unsent');
  });

  it('makes a phone that was given another’s files start as new, and keeps those files', () => {
    const { open, keychain, disk, parts } = createPhoneWithData();
    const before = disk.files();
    keychain.restoreOntoAnotherPhone();
    expect(open).toThrow(KeyUnavailableError);
    beginInstallation(parts);
    open().stores.own.set('new', 'work');
    expect(open().stores.own.keys()).toEqual(['new']);
    expect(open().secrets.get('session/token')).toBeUndefined();
    expect(disk.files()).toMatchObject(before);
  });

  it('forgets the old sign-in after a reinstall or a restore onto the same phone', () => {
    const { open, keychain, disk } = createPhoneWithData();
    disk.library.Paths.document.list().forEach((entry) => entry.delete());
    keychain.uninstall();
    expect(open().secrets.get('session/token')).toBeUndefined();
  });

  it('creates no store until its key is safe', () => {
    const { open, keychain, disk } = createPhone();
    keychain.lock = 'restarted';
    expect(open).toThrow();
    expect(disk.files()).toEqual({});
    keychain.lock = 'unlocked';
    expect(open().stores.own.keys()).toEqual([]);
  });

  it('throws on a write that fails, and keeps the earlier value', () => {
    const { storage, disk, keychain, open } = createPhoneWithData();
    disk.full = true;
    expect(() => storage.stores.own.set('ticket', 'changed')).toThrow();
    expect(open().stores.own.get('ticket')).toBe('unsent');
    keychain.lock = 'restarted';
    expect(() => storage.secrets.set('session/token', 'changed')).toThrow();
    expect(storage.secrets.get('session/token')).toBe('the-token');
  });

  it('reports a store that MMKV emptied, and still opens the others', () => {
    const { open, disk, parts } = createPhoneWithData();
    const mirror = Object.keys(disk.files()).find((path) => path.endsWith('mirror'));
    writeFileSync(mirror, 'damaged');
    expect(open().stores.own.get('ticket')).toBe('unsent');
    expect(parts.reporter.report.mock.calls).toEqual([['storage', 'emptied.mirror']]);
  });

  it('opens the layout of the first release', () => {
    const { open, disk, keychain } = createPhone();
    const key = 'k'.repeat(32);
    const stores = join(disk.library.Paths.document.path, 'data/stores');
    for (const name of ['9-earlier', '10-latest'])
      mkdirSync(join(stores, name), { recursive: true });
    writeFileSync(join(stores, '10-latest/own'), `${key}\n[".format","1"]\n["ticket","unsent"]`);
    keychain.library.setItem('key-10-latest', key);
    keychain.library.setItem('secrets', '{"10-latest":{"token":"the-token"}}');
    expect([open().stores.own.keys(), open().secrets.get('token')]).toEqual([
      ['ticket'],
      'the-token',
    ]);
  });
});
