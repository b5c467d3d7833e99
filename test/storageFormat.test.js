// The fixture is what release 1.0 stored, captured during a recording. It must
// never change: each later format adds a fixture and a migration.
import fixture from './fixtures/storage-v1.json';
import {createApps} from './support/apps';

async function launchFromFixture(role) {
  const apps = createApps();
  const {disk} = apps[role].device;
  jest.setSystemTime(fixture.capturedAtMs + 10_000);
  Object.entries(fixture[role].records).forEach(([key, record]) =>
    disk.records.set(key, JSON.stringify(record)),
  );
  Object.entries(fixture[role].files).forEach(([path, content]) =>
    disk.files.set(path, content),
  );
  await apps.setLinkMode('unreachable');
  await apps[role].launch();
  return apps[role];
}

describe('version 1 on the watch', () => {
  test('the game in progress runs on', async () => {
    const watch = await launchFromFixture('watch');

    expect([
      watch.getPeriod(),
      watch.getClock(),
      watch.getTimeoutsLeft(),
    ]).toEqual(['Q2', '12:30', [2, 3]]);
  });

  test('the interrupted recording is recovered', async () => {
    const watch = await launchFromFixture('watch');

    await watch.openReview();

    expect(watch.getFoulLabels()).toEqual(['Q2 12:40 · 0:01']);
  });

  test('the ended game has its fouls', async () => {
    const watch = await launchFromFixture('watch');

    await watch.swipeRight();
    await watch.tap('Game Oct 9 7:00 PM, Synced');

    expect(watch.getFoulLabels()).toEqual([
      'Q1 11:30 · 0:01',
      'OT 12:00 · 0:01',
    ]);
  });

  test('the settings apply', async () => {
    const watch = await launchFromFixture('watch');

    await watch.tapClock();

    expect(watch.vibrations).toMatchObject([{strength: 'light'}]);
  });
});

describe('version 1 on the phone', () => {
  test('the game has its title, summary, note and audio', async () => {
    const phone = await launchFromFixture('phone');

    await phone.tap(/^Central at North, .*, 2 fouls, Synced$/, 'Play OT 12:00');

    expect(phone.hasControl('Away, OT: 1 of 1 timeouts used')).toBe(true);
    expect(phone.getControl('Note for Q1 11:30').props.value).toBe(
      'Holding, offense 64 🏈',
    );
    expect(phone.hasControl('Pause OT 12:00')).toBe(true);
  });

  test('the settings and their delivery are kept', async () => {
    const phone = await launchFromFixture('phone');

    await phone.tap('Settings');

    expect(phone.getTexts(/^(13 min|Sent to watch)$/)).toEqual([
      'Sent to watch',
      '13 min',
    ]);
  });
});
