import { CONFIG_TEXT, recordCalls } from './testHelpers';

export function defineConfigStoreTests(context) {
  test('loads null for each absent key', async () => {
    expect(await context.configStore.load()).toEqual({
      ok: true,
      text: null,
      mappingEnabled: null,
      rejectedText: null,
    });
  });

  test('loads the saved values unchanged', async () => {
    const values = { text: CONFIG_TEXT, mappingEnabled: false, rejectedText: '"Café"\n\\ 日本語 😀 null' };

    expect(await context.configStore.save(values)).toEqual({ ok: true });
    expect(await context.configStore.load()).toEqual({ ok: true, ...values });
  });

  test('a save keeps the keys that it does not name', async () => {
    await context.configStore.save({ mappingEnabled: false, rejectedText: 'corrupt' });

    await context.configStore.save({ text: CONFIG_TEXT });

    expect(await context.configStore.load()).toMatchObject({ mappingEnabled: false, rejectedText: 'corrupt' });
  });

  test('null removes a key', async () => {
    await context.configStore.save({ rejectedText: 'corrupt' });

    await context.configStore.save({ rejectedText: null });

    expect(await context.configStore.load()).toMatchObject({ rejectedText: null });
  });

  test('the tile writes only mappingEnabled', async () => {
    await context.configStore.save({ text: CONFIG_TEXT });

    await context.phone.tapTile();

    expect(await context.configStore.load()).toMatchObject({ text: CONFIG_TEXT, mappingEnabled: false });
  });

  test('reports a write of the tile, and no save', async () => {
    const calls = recordCalls(context.configStore, 'subscribe');

    await context.configStore.save({ text: CONFIG_TEXT });
    await context.phone.tapTile();

    expect(calls).toEqual([[]]);
  });
}
